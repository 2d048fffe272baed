<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Laneside control page</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/control.css" />
    <script type="module" src="/control.js"></script>
  </head>
  <body>
    <header>
      <h1>Laneside control page</h1>
      <form id="modes">
        <label
          >Feed fault
          <select name="fault" data-options="faults"></select
        ></label>
        <label
          >Plan
          <select name="plan" data-options="plans"></select
        ></label>
        <label
          >Twitch
          <select name="twitchMode" data-options="twitchModes"></select
        ></label>
      </form>
    </header>
    <p id="status" role="status"></p>
    <main>
      <section>
        <h2>Matches around now</h2>
        <p class="hint">A match that you change stops following the clock until the next restart.</p>
        <ul id="matches" data-empty="No matches."></ul>
      </section>
      <div>
        <section>
          <h2>Mail inbox</h2>
          <ul id="mails" data-empty="Ask for a sign-in link in the app, and it appears here."></ul>
        </section>
        <section>
          <h2>Pushes sent</h2>
          <ul id="pushes" data-empty="Sign in, follow a team and start one of its matches."></ul>
        </section>
        <section>
          <h2>Add a match</h2>
          <form id="add-match">
            <label
              >League
              <select name="league" data-options="leagues"></select
            ></label>
            <label
              >Best of
              <select name="bestOf">
                <option>1</option>
                <option selected>3</option>
                <option>5</option>
              </select></label
            >
            <label
              >Team A
              <select name="teamA" data-options="teams">
                <option value="">TBD</option>
              </select></label
            >
            <label
              >Team B
              <select name="teamB" data-options="teams">
                <option value="">TBD</option>
              </select></label
            >
            <label>Starts in (minutes) <input name="delayMinutes" type="number" value="20" required /></label>
            <button>Add match</button>
          </form>
        </section>
        <section>
          <h2>Publish news</h2>
          <form id="publish-news">
            <label class="wide">Title <input name="title" required /></label>
            <label class="wide">Body <textarea name="body" rows="2"></textarea></label>
            <label
              >Category
              <select name="category" data-options="categories"></select
            ></label>
            <label
              >Team
              <select name="team" data-options="teams">
                <option value="">None</option>
              </select></label
            >
            <label
              >Player
              <select name="player" data-options="players">
                <option value="">None</option>
              </select></label
            >
            <button>Publish</button>
          </form>
        </section>
        <section>
          <h2>Transfer a player</h2>
          <form id="transfer-player">
            <label
              >Player
              <select name="player" data-options="players"></select
            ></label>
            <label
              >To
              <select name="team" data-options="teams">
                <option value="">Free agent</option>
              </select></label
            >
            <button>Transfer</button>
          </form>
        </section>
      </div>
    </main>
    <footer>
      Teams and players are fictional. Logos are from
      <a href="https://game-icons.net/about.html">game-icons.net</a>, CC BY 3.0.
    </footer>
  </body>
</html>
