:root {
  color-scheme: dark;
  --surface: #151e30;
  --raised: #1f2a40;
  --border: #26334b;
  --muted: #94a3b8;
  --primary: #2dd4bf;
  --live: #fb7185;
}
body {
  max-width: 1280px;
  margin: 0 auto;
  padding: 24px;
  background: #0b1120;
  color: #f1f5f9;
  font:
    14px/20px system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px;
}
h1,
h2 {
  margin: 0;
}
h2 {
  margin-bottom: 8px;
  font-size: 16px;
}
a {
  color: var(--primary);
}
main {
  display: grid;
  grid-template-columns: 3fr 2fr;
  align-items: start;
  gap: 16px;
}
@media (width < 900px) {
  main {
    grid-template-columns: 1fr;
  }
}
section {
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty);
}
#mails,
#pushes {
  max-height: 240px;
  overflow-y: auto;
}
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}
li > div {
  flex: 1;
  min-width: 200px;
}
li strong {
  display: block;
}
li.running small {
  color: var(--live);
}
small,
label,
footer,
.hint,
ul:empty::before {
  color: var(--muted);
}
form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: end;
  gap: 10px;
}
label {
  display: grid;
  gap: 4px;
}
.wide {
  grid-column: 1 / -1;
}
input,
select,
textarea,
button {
  box-sizing: border-box;
  min-width: 0;
  min-height: 34px;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--raised);
  color: #f1f5f9;
  font: inherit;
}
button {
  cursor: pointer;
}
button:hover {
  border-color: var(--primary);
}
form button {
  background: var(--primary);
  color: #042f2e;
  font-weight: 600;
}
#status {
  position: sticky;
  top: 0;
  min-height: 20px;
  margin: 0;
  padding: 8px 0;
  background: #0b1120;
  color: var(--primary);
}
#status.error {
  color: var(--live);
}
