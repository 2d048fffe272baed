import type { Match, MatchReplays } from '@domain/types';

import { buildMatch, getTimeFromNow } from './builders';

/** A finished best of five between the Wolves (A) and the Ravens (B), with each game on `lec` and `sample_fr`. */
export function buildMatchReplays(winners: string, overrides: Partial<Match> = {}): MatchReplays {
  const sides = [...winners];
  const { teamAId, teamBId } = buildMatch();
  const streams = [
    { channel: 'lec', language: 'en', isOfficial: true },
    { channel: 'sample_fr', language: 'fr', isOfficial: false },
  ];
  return {
    match: buildMatch({
      status: 'completed',
      bestOf: 5,
      startTime: getTimeFromNow(-8 * 60),
      scoreA: sides.filter(side => side === 'A').length,
      scoreB: sides.filter(side => side === 'B').length,
      games: sides.map((side, index) => ({
        number: index + 1,
        winnerTeamId: side === 'A' ? teamAId : teamBId,
      })),
      ...overrides,
    }),
    streams,
    areReplaysEnabled: true,
    replays: streams.flatMap(({ channel }, streamIndex) =>
      sides.map((_, index) => ({
        gameNumber: index + 1,
        channel,
        videoId: `10${streamIndex}`,
        startSeconds: (index + 1) * 3_000,
        endSeconds: (index + 2) * 3_000,
      })),
    ),
  };
}
