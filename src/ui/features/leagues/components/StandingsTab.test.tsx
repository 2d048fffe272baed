import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch } from '@testing/builders';
import { foxes, ravens, wolves } from '@testing/knockoutBuilders';
import { buildLeagueDetail, buildStageTable, buildStandingRow } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';

const QUALIFYING_LINE = { teamCount: 1, stageName: 'Playoffs' };

async function renderTables(...tables) {
  const league = buildLeagueDetail({
    standings: [buildStandingRow()],
    stageTables: tables.map(buildStageTable),
  });
  await renderApp('leagues/lec', { routes: { 'GET /leagues/lec': league } });
  await screen.findAllByRole('button', { name: /won \d/ });
}

describe('a split with two phases', () => {
  const groupPhase = { phaseNumber: 2, phaseName: null };
  const tables = [
    { stageId: 'opening', name: 'Rounds 1-2', phaseName: 'Rounds 1-2', isDefault: false },
    { stageId: 'legend', name: 'Legend Group', ...groupPhase },
    { stageId: 'rise', name: 'Rise Group', ...groupPhase, rows: [buildStandingRow({ team: foxes })] },
  ];
  const listTableNames = () =>
    screen.getAllByRole('heading', { name: /Group|Rounds/ }).map(heading => heading.props.children);

  it('opens on every group of the default phase', async () => {
    await renderTables(...tables);

    expect(listTableNames()).toEqual(['Legend Group', 'Rise Group']);
  });

  it('shows the earlier phase on a tap', async () => {
    await renderTables(...tables);

    fireEvent.press(screen.getByRole('radio', { name: 'Rounds 1-2' }));

    expect(listTableNames()).toEqual(['Rounds 1-2']);
  });
});

it("says a row's remaining matches and mark", async () => {
  await renderTables({ rows: [buildStandingRow({ remainingMatchCount: 2, qualification: 'qualified' })] });

  expect(screen.getByRole('button', { name: /, 2 left to play, Qualified$/ })).toBeOnTheScreen();
});

it('shows no rank before the first result', async () => {
  await renderTables({ rows: [buildStandingRow({ isRanked: false, wins: 0, losses: 0 })] });

  expect(screen.getByRole('button', { name: /^Sample Wolves, won 0/ })).toBeOnTheScreen();
});

it('says why a table with results has no ranks', async () => {
  await renderTables({ rows: [buildStandingRow({ isRanked: false })] });

  expect(screen.getByText(/Ranks appear once the schedule shows/)).toBeOnTheScreen();
});

it('draws the qualifying line', async () => {
  await renderTables({
    qualifyingLine: QUALIFYING_LINE,
    rows: [buildStandingRow(), buildStandingRow({ team: foxes })],
  });

  expect(screen.getByText('First place reaches Playoffs')).toBeOnTheScreen();
});

it('omits the line when a tiebreaker has qualified a team below it', async () => {
  const rows = [buildStandingRow(), buildStandingRow({ team: foxes, qualification: 'qualified' })];
  await renderTables({ qualifyingLine: QUALIFYING_LINE, rows });

  expect(screen.queryByText('First place reaches Playoffs')).toBeNull();
});

describe('a Swiss stage', () => {
  const table = {
    name: 'Swiss Stage',
    swissRound: { number: 5, count: 5, matches: [buildMatch()] },
    rows: [
      buildStandingRow({ team: foxes, wins: 3, losses: 0, qualification: 'qualified' }),
      buildStandingRow({ team: wolves, rank: 2, wins: 2, losses: 2 }),
      buildStandingRow({ team: ravens, rank: 2, wins: 2, losses: 2 }),
    ],
  };

  it('has a heading for the qualified teams and for each paired record', async () => {
    await renderTables(table);

    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual(
      expect.arrayContaining(['Swiss Stage', 'Qualified', '2–2']),
    );
  });

  it('is titled with the name that its matches show', async () => {
    await renderTables({ ...table, name: 'Lock-In' });

    expect(screen.getByRole('heading', { name: 'Lock-In' })).toBeOnTheScreen();
  });

  it('lists a paired team only in its pairing', async () => {
    await renderTables(table);

    expect(screen.getByRole('button', { name: /Sample Wolves/ })).toHaveAccessibleName(/vs Lisbon Ravens/);
  });
});
