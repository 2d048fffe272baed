import { screen } from '@testing-library/react-native';

import { buildMatch, buildMatchDetail, buildPlayer } from './builders';
import { buildStandingRow } from './leagueBuilders';
import { renderApp } from './renderApp';

export const MATCH_ROUTE = 'GET /matches/match-1';
export const STAGE_LABEL = 'LEC, Regular Season · Week 3 · Best of 3';

/** The fields of a series with one game per entry of `winnerIds`. */
export function buildSeries(status, winnerIds) {
  return {
    status,
    startTime: '2027-01-23T16:00:00Z',
    scoreA: winnerIds.filter(id => id === 'wolves').length,
    scoreB: winnerIds.filter(id => id === 'ravens').length,
    games: winnerIds.map((winnerTeamId, index) => ({
      number: index + 1,
      winnerTeamId,
      status: winnerTeamId ? 'completed' : 'scheduled',
    })),
  };
}

export function buildContext({ rank = 1, result = 'win', winnerId = 'wolves', handle = 'Kestrel' } = {}) {
  return {
    sideA: {
      standing: buildStandingRow({ rank }),
      form: [result, result],
      roster: [buildPlayer({ handle })],
      lineUp: [],
    },
    sideB: { standing: null, form: ['loss'], roster: [], lineUp: [] },
    headToHead: [buildMatch({ id: 'earlier', ...buildSeries('completed', [winnerId, winnerId]) })],
  };
}

export async function renderMatch(overrides, options = {}) {
  const app = await renderApp('matches/match-1', {
    routes: { [MATCH_ROUTE]: buildMatchDetail(overrides) },
    ...options,
  });
  await screen.findByLabelText(STAGE_LABEL);
  return app;
}
