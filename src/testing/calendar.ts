import { screen, within } from '@testing-library/react-native';

import type { Match } from '@domain/types';

import { buildPage } from './builders';
import type { DeviceOptions } from './fakeDevice';
import type { FakeRequest } from './fakeResponses';
import { renderApp } from './renderApp';

function isRequested(match: Match, { league, team, from, to, includeOngoing }: FakeRequest['query']) {
  const startTime = Date.parse(match.startTime);
  return (
    (startTime >= Date.parse(from) || (includeOngoing === 'true' && match.status === 'live')) &&
    (to === undefined || startTime < Date.parse(to)) &&
    (league === undefined || league.split(',').includes(match.leagueId)) &&
    (team === undefined || [match.teamAId, match.teamBId].includes(team))
  );
}

/** Opens Calendar against an API that filters `matches` by the request's parameters. */
export function renderCalendar(matches: Match[], options: DeviceOptions = {}) {
  const listMatches = ({ query }: FakeRequest) =>
    buildPage(matches.filter(match => isRequested(match, query)));
  return renderApp('calendar', { ...options, routes: { 'GET /matches': listMatches, ...options.routes } });
}

/** The code of each listed match's first team, which its tile shows in place of a logo. */
export async function findListedCodes() {
  const rows = await screen.findAllByRole('button', { name: /^(?!Remind|Show).* vs .*, / });
  return rows.map(
    row => within(row).getAllByText(/^[A-Z]{3}$/, { includeHiddenElements: true })[0].props.children,
  );
}
