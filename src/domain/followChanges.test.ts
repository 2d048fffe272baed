import {
  buildLeague,
  buildPlayerDetail,
  buildPlayerWithTeam,
  buildTeam,
  buildTeamDetail,
} from '@testing/builders';
import { buildLeagueDetail } from '@testing/leagueBuilders';

import { applyQueuedChanges, exceedsFavouriteLimit, omitDetailFields } from './followChanges';

const buildTarget = id => ({ kind: 'team', team: buildTeam({ id }) });
const buildChange = (target, isActive) => ({ target, isActive, changedAt: 1 });

describe('applyQueuedChanges', () => {
  const [wolves, ravens] = [buildTarget('wolves'), buildTarget('ravens')];

  it.each([
    ['appends an addition', buildChange(ravens, true), [wolves, ravens]],
    ['omits a removal', buildChange(wolves, false), []],
    ['lists a repeated addition once', buildChange(wolves, true), [wolves]],
    ['ignores a reminder', buildChange({ kind: 'reminder', matchId: 'wolves' }, true), [wolves]],
    [
      'distinguishes kinds with equal ids',
      buildChange({ kind: 'player', player: { id: 'wolves' } }, false),
      [wolves],
    ],
  ])('%s', (_description, change, expected) => {
    expect(applyQueuedChanges([wolves], [change])).toEqual(expected);
  });
});

describe('exceedsFavouriteLimit', () => {
  const fiftyTeams = Array.from({ length: 50 }, (_, index) => buildTarget(`team-${index}`));

  it.each([
    ['the 50th team', fiftyTeams.slice(1), buildTarget('new'), false],
    ['the 51st team', fiftyTeams, buildTarget('new'), true],
    ['one of the 50 teams', fiftyTeams, buildTarget('team-0'), false],
    ['a league beside 50 teams', fiftyTeams, { kind: 'league', league: buildLeague() }, false],
  ])('decides for %s', (_description, favourites, addition, expected) => {
    expect(exceedsFavouriteLimit(favourites, addition)).toBe(expected);
  });
});

it.each([
  ['team', buildTeamDetail(), buildTeam()],
  ['league', buildLeagueDetail(), buildLeague()],
  ['player', buildPlayerDetail(), buildPlayerWithTeam()],
])('omits the detail fields of a %s', (kind, detail, record) => {
  expect(omitDetailFields({ kind, [kind]: detail })).toEqual({ kind, [kind]: record });
});
