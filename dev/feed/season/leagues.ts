import {
  DOUBLE_ELIMINATION_4,
  SINGLE_ELIMINATION_4,
  SINGLE_ELIMINATION_8,
  type BracketFormat,
} from './bracket';
import {
  CARRY_OVER_PHASES,
  CROSS_GROUP_PHASES,
  OPENING_BRACKET_PHASES,
  PLACEMENT_PHASES,
  SINGLE_TABLE_PHASES,
  type PhaseFormat,
} from './formats';
import type { League } from './types';

export interface RegionalLeague extends League {
  /** The six splits of a year; each lasts two months. */
  splitNames: string[];
  /** Moves the splits earlier, so that the leagues are at different points of theirs. */
  leadDays: number;
  /** The UTC hour of the day's first match. The five leagues' hours cover the whole day twice. */
  firstHour: number;
  phases: PhaseFormat[];
}

export interface InternationalEvent extends League {
  monthIndex: number;
  dayOfMonth: number;
  /** The number of teams that each region sends. */
  teamCountsByLeague: Record<string, number>;
  /** The number of Swiss-stage wins that qualifies a team, and of losses that eliminates it. */
  swissWinCount: number;
  swissStageName: string;
  playoffs: BracketFormat;
}

const NUMBERED_SPLITS = ['Split 1', 'Split 2', 'Split 3', 'Split 4', 'Split 5', 'Split 6'];
const EIGHT_TEAM_COUNTS = { LEC: 2, LCK: 2, LPL: 1, LCS: 1, LCP: 1, GUEST: 1 };

export const REGIONAL_LEAGUES: RegionalLeague[] = [
  {
    id: 4197,
    code: 'LEC',
    name: 'EMEA Championship',
    channel: 'lec',
    icon: 'elven-castle',
    color: '#2dd4bf',
    splitNames: ['Winter', 'Versus', 'Spring', 'Summer', 'Masters', 'Autumn'],
    leadDays: 12,
    firstHour: 15,
    phases: SINGLE_TABLE_PHASES,
  },
  {
    id: 293,
    code: 'LCK',
    name: 'Champions Korea',
    channel: 'lck',
    icon: 'star-formation',
    color: '#818cf8',
    splitNames: ['Cup', 'Spring', 'Challenge', 'Summer', 'Legends', 'Autumn'],
    leadDays: 6,
    firstHour: 5,
    phases: CARRY_OVER_PHASES,
  },
  {
    id: 294,
    code: 'LPL',
    name: 'Pro League',
    channel: 'lpl',
    icon: 'spade-skull',
    color: '#f43f5e',
    splitNames: NUMBERED_SPLITS,
    leadDays: 20,
    firstHour: 10,
    phases: PLACEMENT_PHASES,
  },
  {
    id: 4198,
    code: 'LCS',
    name: 'Championship Series',
    channel: 'lcs',
    icon: 'lightning-helix',
    color: '#38bdf8',
    splitNames: ['Lock-In', 'Spring', 'Showdown', 'Summer', 'Championship', 'Fall'],
    leadDays: 30,
    firstHour: 19,
    phases: OPENING_BRACKET_PHASES,
  },
  {
    id: 5351,
    code: 'LCP',
    name: 'Championship Pacific',
    channel: 'lolpacificen',
    icon: 'big-wave',
    color: '#fb923c',
    splitNames: NUMBERED_SPLITS,
    leadDays: 47,
    firstHour: 0,
    phases: CROSS_GROUP_PHASES,
  },
];

export const INTERNATIONAL_EVENTS: InternationalEvent[] = [
  {
    id: 297,
    code: 'WORLDS',
    name: 'World Championship',
    channel: 'riotgames',
    icon: 'laurels-trophy',
    color: '#facc15',
    monthIndex: 9,
    dayOfMonth: 14,
    teamCountsByLeague: { LEC: 3, LCK: 4, LPL: 3, LCS: 3, LCP: 2, GUEST: 1 },
    swissWinCount: 3,
    swissStageName: 'Group Stage',
    playoffs: SINGLE_ELIMINATION_8,
  },
  {
    id: 300,
    code: 'MSI',
    name: 'Mid-Season Invitational',
    channel: 'riotgames',
    icon: 'laurel-crown',
    color: '#f87171',
    monthIndex: 5,
    dayOfMonth: 3,
    teamCountsByLeague: EIGHT_TEAM_COUNTS,
    swissWinCount: 2,
    swissStageName: 'Swiss Stage',
    playoffs: DOUBLE_ELIMINATION_4,
  },
  {
    id: 5369,
    code: 'FST',
    name: 'First Stand',
    channel: 'riotgames',
    icon: 'flying-flag',
    color: '#fb923c',
    monthIndex: 0,
    dayOfMonth: 13,
    teamCountsByLeague: EIGHT_TEAM_COUNTS,
    swissWinCount: 2,
    swissStageName: 'Swiss Stage',
    playoffs: SINGLE_ELIMINATION_4,
  },
];

export const LEAGUES: League[] = [...REGIONAL_LEAGUES, ...INTERNATIONAL_EVENTS];

export function getLeague(code: string): League {
  const league = LEAGUES.find(candidate => candidate.code === code);
  if (!league) throw new RangeError(`Unknown league code "${code}"`);
  return league;
}
