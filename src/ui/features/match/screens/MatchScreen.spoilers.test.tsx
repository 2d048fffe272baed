import { fireEvent, screen } from '@testing-library/react-native';

import { buildTeam } from '@testing/builders';
import { buildContext, buildSeries, renderMatch } from '@testing/matchDetail';
import { getScreenContent } from '@testing/screenContent';
import { pressControl } from '@testing/userActions';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z') });
});

const options = { preferences: { spoilers: { isEnabled: true } } };
const won = buildContext();
const lost = buildContext({ rank: 4, result: 'loss', winnerId: 'ravens' });
const foxes = buildTeam({ id: 'foxes', name: 'Ember Foxes', code: 'FOX', accentColor: '#ff8800' });
const previousMatchIds = ['semifinal'];

async function renderContent(overrides) {
  const app = await renderMatch(overrides, options);
  const content = getScreenContent();
  await app.kill();
  return content;
}

it.each([
  [
    'results',
    buildSeries('completed', ['wolves', 'wolves']),
    buildSeries('completed', ['wolves', 'ravens', 'ravens']),
  ],
  ['forfeits', { status: 'completed', scoreA: 2, isForfeit: true }, { status: 'completed', scoreB: 2 }],
  ['table positions', {}, {}],
  ['live scores', buildSeries('live', ['wolves']), buildSeries('live', ['ravens', 'wolves'])],
  [
    'finalists',
    { previousMatchIds },
    { previousMatchIds, teamA: foxes, ...buildContext({ handle: 'Brask' }) },
  ],
])('renders opposite %s identically', async (_name, first, second) => {
  const win = await renderContent({ ...won, ...first });
  const loss = await renderContent({ ...lost, ...second });

  expect(win).toBe(loss);
});

it('has no Share button while the teams are hidden', async () => {
  await renderMatch({ previousMatchIds }, options);

  expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
});

it('reveals the score and the games on a tap', async () => {
  await renderMatch(buildSeries('live', ['wolves', 'ravens']), options);

  fireEvent.press(screen.getByRole('button', { name: 'Show Sample Wolves vs Lisbon Ravens' }));

  expect(await screen.findByText('1 – 1')).toBeOnTheScreen();
  expect(screen.getByText('Games')).toBeOnTheScreen();
});

it('reveals the teams of a coming playoff match on a tap', async () => {
  await renderMatch({ previousMatchIds }, options);

  fireEvent.press(screen.getByRole('button', { name: 'Show teams' }));

  expect(await screen.findByRole('link', { name: 'Sample Wolves' })).toBeOnTheScreen();
});

it('reveals the history without the record that includes a hidden result', async () => {
  await renderMatch({ ...buildSeries('completed', ['wolves', 'wolves']), ...won }, options);

  fireEvent.press(screen.getByRole('button', { name: 'Show Head to head' }));

  expect(await screen.findByLabelText('Form: win, win')).toBeOnTheScreen();
  expect(screen.queryByText('1st · 5–2')).not.toBeOnTheScreen();
});

it('reveals the teams of a completed match without its score', async () => {
  await renderMatch({ ...buildSeries('completed', ['wolves', 'wolves']), hasSeededTeam: true }, options);

  await pressControl('Show teams');

  expect(screen.getByRole('button', { name: 'Show Sample Wolves vs Lisbon Ravens' })).toBeOnTheScreen();
});

describe('a match of a seeded phase', () => {
  const series = { ...buildSeries('completed', ['wolves', 'wolves']), seededPhaseId: 'groups' };
  const notice = /^The groups follow from earlier results/;

  it('says that Show covers the whole phase', async () => {
    await renderMatch(series, options);

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  it("hides the phase's teams with Hide again", async () => {
    await renderMatch(series, options);
    await pressControl('Show teams');

    await pressControl('Hide again');

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  it("keeps the phase's teams when its score is hidden again", async () => {
    await renderMatch(series, options);
    await pressControl('Show teams');
    await pressControl('Show Sample Wolves vs Lisbon Ravens');

    await pressControl('Hide again');

    expect(screen.getByRole('button', { name: 'Show Sample Wolves vs Lisbon Ravens' })).toBeOnTheScreen();
  });
});

it.each(['Undo', 'Hide again'])('hides a revealed score with %s', async name => {
  await renderMatch(buildSeries('completed', ['wolves', 'wolves']), options);
  await pressControl('Show Sample Wolves vs Lisbon Ravens');

  await pressControl(name);

  expect(screen.queryByText('2 – 0')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show Sample Wolves vs Lisbon Ravens' })).toBeOnTheScreen();
});

it('explains a history that only international events keep hidden', async () => {
  await renderMatch(won, { preferences: { spoilers: { isEnabled: true, leagueIds: ['lck', 'worlds'] } } });

  expect(screen.getByText(/^Hidden because it can include international matches/)).toBeOnTheScreen();
});
