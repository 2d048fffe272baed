const REFRESH_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;
const STATUS_LABELS = {
  not_started: 'Scheduled',
  running: 'Live',
  finished: 'Completed',
  postponed: 'Postponed',
  canceled: 'Cancelled',
};
const timeFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

let renderedStateText = '';

function createElement(tag, properties, ...children) {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

function createRow(title, details, controls = [], className = '') {
  const text = createElement(
    'div',
    {},
    createElement('strong', {}, title),
    createElement('small', {}, details.join(' · ')),
  );
  return createElement('li', { className }, text, ...controls);
}

function showStatus(textContent, className) {
  Object.assign(document.getElementById('status'), { textContent, className });
}

function getTimeFromNow(minutes) {
  return new Date(Date.now() + minutes * MINUTE_MS).toISOString();
}

async function sendCommand(path, body) {
  const response = await fetch(`/control/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (response.ok) showStatus('Done. The server reads the change at its next poll.', '');
  else showStatus((await response.json()).message, 'error');
  await refreshState();
}

function listCorrections(games) {
  if (games.length === 0) return [];
  const earlierGames = games.slice(0, -1);
  return [
    ['Undo last game', { action: 'correct', games: earlierGames }],
    ['Swap its winner', { action: 'correct', games: [...earlierGames, games.at(-1) === 'A' ? 'B' : 'A'] }],
  ];
}

function listMatchActions({ status, games, teams: [teamA, teamB] }) {
  switch (status) {
    case 'running':
      return [
        [`${teamA.code} wins a game`, { action: 'advance', winner: 'A' }],
        [`${teamB.code} wins a game`, { action: 'advance', winner: 'B' }],
        ...listCorrections(games),
        ['Postpone', { action: 'postpone' }],
        ['Forfeit', { action: 'forfeit', winner: 'A' }],
      ];
    case 'finished':
      return listCorrections(games);
    case 'not_started':
      return [
        ['Start', { action: 'start' }],
        ['Postpone', { action: 'postpone' }],
        ['Cancel', { action: 'cancel' }],
        ['Forfeit', { action: 'forfeit', winner: 'A' }],
      ];
    case 'postponed':
      return [
        ['Play tomorrow', { action: 'reschedule', startTime: getTimeFromNow(24 * 60) }],
        ['Cancel', { action: 'cancel' }],
      ];
    default:
      return [];
  }
}

function createMatchRow(match) {
  const [teamA, teamB] = match.teams;
  const separator = ['running', 'finished'].includes(match.status) ? `${teamA.score}–${teamB.score}` : 'vs';
  const createButton = (label, path, command) =>
    createElement('button', { onclick: () => sendCommand(path, command) }, label);
  const buttons = [
    ...listMatchActions(match).map(([label, command]) => createButton(label, `matches/${match.id}`, command)),
    createButton('Re-create', `matches/${match.id}/recreate`, {}),
    createButton('Delete', `matches/${match.id}/delete`, {}),
  ];
  const details = [
    STATUS_LABELS[match.status],
    timeFormat.format(new Date(match.startTime)),
    match.league,
    `Bo${match.bestOf}`,
    match.id,
  ];
  return createRow(
    `${teamA?.name ?? 'TBD'} ${separator} ${teamB?.name ?? 'TBD'}`,
    details,
    buttons,
    match.status,
  );
}

function createMailRow(mail) {
  const links = mail.links.map(href => createElement('a', { href, target: '_blank' }, 'Open link'));
  return createRow(mail.subject, [mail.to, timeFormat.format(new Date(mail.receivedAt))], links);
}

function createPushRow(push) {
  return createRow(push.eventKey, [`User ${push.userId}`, timeFormat.format(new Date(push.sentAt))]);
}

async function refreshState() {
  const stateText = await (await fetch('/control/state')).text();
  // Replacing the rows between a press and its release would swallow the click.
  if (stateText === renderedStateText) return;
  renderedStateText = stateText;
  const state = JSON.parse(stateText);
  document.getElementById('matches').replaceChildren(...state.matches.map(createMatchRow));
  document.getElementById('mails').replaceChildren(...state.mails.toReversed().map(createMailRow));
  document.getElementById('pushes').replaceChildren(...state.pushes.toReversed().map(createPushRow));
  document.forms.modes.fault.value = state.fault;
  document.forms.modes.plan.value = state.plan;
  document.forms.modes.twitchMode.value = state.twitchMode;
}

/** Calls `submitValues` with the form's non-empty fields. */
function handleForm(formId, eventType, submitValues) {
  const form = document.getElementById(formId);
  form.addEventListener(eventType, event => {
    event.preventDefault();
    submitValues(Object.fromEntries([...new FormData(form)].filter(([, value]) => value !== '')));
  });
}

const options = await (await fetch('/control/options')).json();
for (const select of document.querySelectorAll('select[data-options]')) {
  select.append(
    ...options[select.dataset.options].map(
      option => new Option(option.name ?? option, option.code ?? option),
    ),
  );
}

handleForm('modes', 'change', values => sendCommand('modes', values));
handleForm('publish-news', 'submit', values => sendCommand('news', values));
handleForm('transfer-player', 'submit', values => sendCommand('transfers', { team: null, ...values }));
handleForm('add-match', 'submit', ({ league, bestOf, teamA, teamB, delayMinutes }) =>
  sendCommand('matches', {
    league,
    bestOf: Number(bestOf),
    teams: [teamA, teamB].filter(Boolean),
    startTime: getTimeFromNow(delayMinutes),
  }),
);

await refreshState();
setInterval(
  () => refreshState().catch(() => showStatus('The stand-in feed is not running.', 'error')),
  REFRESH_INTERVAL_MS,
);
