<!doctype html>
<!-- The body's end tag is omitted, as HTML allows: Expo inserts the phone's entry point before it. -->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Laneside</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/preview.css" />
  <script
    defer
    src="/dev/preview/index.bundle?platform=web&dev=true&hot=false&transform.reactCompiler=true"
  ></script>
  <div id="root"></div>
</html>
