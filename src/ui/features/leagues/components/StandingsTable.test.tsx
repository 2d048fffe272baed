import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildTeam } from '@testing/builders';
import { buildLeagueDetail, buildStageTable, buildStandingRow } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';

const defaultWindow = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

async function renderRow(row, window) {
  Dimensions.set({ window: { ...defaultWindow, ...window } });
  const rows = [buildStandingRow(row)];
  const league = buildLeagueDetail({ standings: rows, stageTables: [buildStageTable({ rows })] });
  await renderApp('leagues/lec', { routes: { 'GET /leagues/lec': league } });
  await screen.findByRole('button', { name: /won \d/ });
}

it.each([
  [320, 'FSHG'],
  [430, 'Fukuoka SoftBank HAWKS gaming'],
])('labels a team with a long name at %i points as %s', async (width, expectedLabel) => {
  const team = buildTeam({ name: 'Fukuoka SoftBank HAWKS gaming', code: 'FSHG' });

  await renderRow({ team, remainingMatchCount: 0 }, { width, fontScale: 1 });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  [1, 390],
  [0, 320],
])('has %i columns of remaining matches with large text at %i points', async (columnCount, width) => {
  await renderRow({ remainingMatchCount: 17 }, { width, fontScale: 2 });

  expect(screen.queryAllByText('17')).toHaveLength(columnCount);
});
