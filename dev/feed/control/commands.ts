import { z } from 'zod';
import { NEWS_CATEGORIES, type Article } from '../news/articles';
import { buildStage } from '../season/ids';
import { getLeague } from '../season/leagues';
import { getCyclicItem } from '../season/random';
import { getPlayer, getTeam } from '../season/teams';
import { DAY_MS, MINUTE_MS } from '../season/time';
import type { MatchState, Split, Stage, Team } from '../season/types';
import { createId, getMatch, listSplits, type FeedState } from '../state';
import { applyAction, matchActionSchema, sideSchema, timeSchema, type MatchAction } from './matchActions';

const GAME_MS = 38 * MINUTE_MS;

export const newMatchSchema = z.object({
  league: z.string().default('LEC'),
  /** Team codes; a missing one is TBD. */
  teams: z.array(z.string()).max(2),
  bestOf: z.literal([1, 3, 5]).default(3),
  /** Twenty minutes from now by default. */
  startTime: timeSchema.optional(),
  /** The league's channel by default; null for a match without a stream. */
  channel: z.string().nullish(),
  /** When present, the match has started and these sides have won its games so far. */
  games: z.array(sideSchema).optional(),
});

export const newSplitSchema = z.object({ league: z.string(), name: z.string().min(1) });
export const transferSchema = z.object({ player: z.string(), team: z.string().nullable() });

export const newArticleSchema = z.object({
  title: z.string().min(1),
  body: z.string().default('More details will follow shortly.'),
  category: z.enum(NEWS_CATEGORIES).default('announcement'),
  team: z.string().optional(),
  player: z.string().optional(),
});

/** Returns the latest table stage of the league's current split in which `teams` meet, or else its first. */
function getCurrentStage(state: FeedState, leagueCode: string, teams: Team[]): Stage {
  const league = getLeague(leagueCode);
  const now = Date.now();
  const plans = listSplits(state)
    .filter(({ split }) => split.league === league && split.startsAt <= now)
    .sort((first, second) => second.split.startsAt - first.split.startsAt);
  const { stages, matches } = getCyclicItem(plans, 0);
  const meeting = matches.findLast(
    ({ stage, winner, loser }) =>
      !stage.hasBracket && stage.startsAt <= now && teams.every(team => team === winner || team === loser),
  );
  return (
    meeting?.stage ??
    getCyclicItem(
      stages.filter(stage => !stage.hasBracket),
      0,
    )
  );
}

function saveMatch(state: FeedState, match: MatchState): MatchState {
  const savedMatch = { ...match, modifiedAt: Math.max(Date.now(), match.modifiedAt + 1) };
  state.controlledMatches.set(match.id, savedMatch);
  return savedMatch;
}

export function changeMatch(
  state: FeedState,
  matchId: number,
  input: z.input<typeof matchActionSchema>,
): MatchState {
  return saveMatch(state, applyAction(getMatch(state, matchId), matchActionSchema.parse(input), Date.now()));
}

export function deleteMatch(state: FeedState, matchId: number): void {
  state.deletedMatchIds.add(getMatch(state, matchId).id);
}

/** Deletes a match and lists it again under a new id. */
export function recreateMatch(state: FeedState, matchId: number): MatchState {
  const match = getMatch(state, matchId);
  deleteMatch(state, matchId);
  return saveMatch(state, { ...match, id: createId(state) });
}

/** Adds a match to the league's current split. */
export function addMatch(state: FeedState, input: z.input<typeof newMatchSchema>): MatchState {
  const { league, teams, bestOf, startTime, channel, games } = newMatchSchema.parse(input);
  const stage = getCurrentStage(state, league, teams.map(getTeam));
  const scheduledAt = startTime ?? Date.now() + (games ? 0 : 20 * MINUTE_MS);
  const match: MatchState = {
    id: createId(state),
    stage,
    round: `Week ${Math.max(1, Math.ceil((scheduledAt - stage.split.startsAt) / (7 * DAY_MS)))}`,
    bestOf,
    teams: teams.map(getTeam),
    sources: [],
    status: 'not_started',
    gameWinners: [],
    gameTimes: [],
    winner: null,
    channel: channel === undefined ? stage.split.league.channel : channel,
    scheduledAt,
    originalScheduledAt: scheduledAt,
    startedAt: null,
    endedAt: null,
    modifiedAt: 0,
  };
  const actions: MatchAction[] = games
    ? [{ action: 'start' }, ...games.map(winner => ({ action: 'advance' as const, winner }))]
    : [];
  const getActionTime = (index: number): number => Math.min(scheduledAt + index * GAME_MS, Date.now());
  return saveMatch(
    state,
    actions.reduce((current, action, index) => applyAction(current, action, getActionTime(index)), match),
  );
}

/** Starts an empty split, which becomes the league's current one. */
export function addSplit(state: FeedState, input: z.input<typeof newSplitSchema>): Split {
  const { league, name } = newSplitSchema.parse(input);
  const now = Date.now();
  const split: Split = {
    id: createId(state),
    league: getLeague(league),
    name,
    year: new Date(now).getUTCFullYear(),
    startsAt: now,
    endsAt: now + 30 * DAY_MS,
    publishedAt: now,
  };
  state.addedSplits.push({ split, stages: [buildStage(split, 0, 'Regular Season')], matches: [] });
  return split;
}

/** Moves a player to a team, or releases them when `team` is null. */
export function transferPlayer(state: FeedState, input: z.input<typeof transferSchema>): void {
  const { player, team } = transferSchema.parse(input);
  const playerId = getPlayer(player).id;
  const change = team === null ? { isActive: false } : { teamId: getTeam(team).id, isActive: true };
  state.players = state.players.map(current =>
    current.id === playerId ? { ...current, ...change } : current,
  );
}

export function publishArticle(state: FeedState, input: z.input<typeof newArticleSchema>): Article {
  const { title, body, category, team, player } = newArticleSchema.parse(input);
  const article: Article = {
    id: `added-${createId(state)}`,
    title,
    paragraphs: body.split(/\n+/),
    category,
    tags: [...(team ? [getTeam(team).name] : []), ...(player ? [getPlayer(player).handle] : [])],
    coverCode: team ?? null,
    publishedAt: Date.now(),
  };
  state.addedArticles.push(article);
  return article;
}
