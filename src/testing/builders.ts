import type {
  Home,
  League,
  Match,
  MatchDetail,
  NewsDetail,
  NewsItem,
  Page,
  Player,
  PlayerDetail,
  PlayerWithTeam,
  Split,
  Team,
  TeamDetail,
} from '@domain/types';

const NO_ARTWORK = { logoUrl: null, accentColor: null, logoBackground: 'dark' } as const;

export function getTimeFromNow(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildLeague(overrides: Partial<League> = {}): League {
  const code = overrides.code ?? 'LEC';
  return {
    id: code.toLowerCase(),
    code,
    kind: 'regional',
    name: 'EMEA Championship',
    region: 'EMEA',
    currentSplitId: 'winter',
    ...NO_ARTWORK,
    ...overrides,
  };
}

export function buildSplit(overrides: Partial<Split> = {}): Split {
  return {
    id: 'winter',
    leagueId: 'lec',
    name: 'Winter 2027',
    startsAt: null,
    endsAt: null,
    championTeamId: overrides.champion?.id ?? null,
    champion: null,
    ...overrides,
  };
}

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: 'wolves',
    name: 'Sample Wolves',
    code: 'WLF',
    leagueId: 'lec',
    region: 'EMEA',
    ...NO_ARTWORK,
    ...overrides,
  };
}

export function buildTeamDetail(overrides: Partial<TeamDetail> = {}): TeamDetail {
  return {
    league: buildLeague(),
    roster: [],
    standing: null,
    form: [],
    titles: [],
    upcomingMatches: [],
    recentResults: [],
    statistics: null,
    news: [],
    ...buildTeam(overrides),
  };
}

export function buildPlayer(overrides: Partial<Player> = {}): Player {
  return {
    id: 'kestrel',
    handle: 'Kestrel',
    fullName: null,
    role: 'mid',
    teamId: 'wolves',
    nationality: 'DK',
    photoUrl: null,
    ...overrides,
  };
}

export function buildPlayerWithTeam(overrides: Partial<PlayerWithTeam> = {}): PlayerWithTeam {
  const { team = buildTeam() } = overrides;
  return { team, ...buildPlayer({ teamId: team?.id ?? null, ...overrides }) };
}

export function buildPlayerDetail(overrides: Partial<PlayerDetail> = {}): PlayerDetail {
  return {
    age: null,
    statistics: null,
    formerTeams: [],
    standing: null,
    recentMatches: [],
    news: [],
    ...buildPlayerWithTeam(overrides),
  };
}

/** Sample Wolves against Lisbon Ravens in two hours. The id fields follow `teamA`, `teamB` and `league`. */
export function buildMatch(overrides: Partial<Match> = {}): Match {
  const {
    teamA = buildTeam(),
    teamB = buildTeam({ id: 'ravens', name: 'Lisbon Ravens', code: 'RVN' }),
    league = buildLeague(),
    startTime = getTimeFromNow(120),
  } = overrides;
  return {
    id: 'match-1',
    league,
    leagueId: league.id,
    splitId: 'winter',
    splitName: 'Winter 2027',
    stageId: 'regular',
    stage: 'Regular Season',
    round: 'Week 3',
    teamA,
    teamAId: teamA?.id ?? null,
    teamB,
    teamBId: teamB?.id ?? null,
    startTime,
    actualStartTime: null,
    overdueAt: new Date(Date.parse(startTime) + 6 * 3_600_000).toISOString(),
    bestOf: 3,
    status: 'scheduled',
    scoreA: 0,
    scoreB: 0,
    games: [],
    liveGame: null,
    twitchChannel: 'lec',
    isForfeit: false,
    isScoreDelayed: false,
    isUpNext: false,
    previousMatchIds: [],
    hasSeededTeam: false,
    seededPhaseId: null,
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildMatchDetail(overrides: Partial<MatchDetail> = {}): MatchDetail {
  const match = buildMatch(overrides);
  return {
    patch: null,
    streams: match.twitchChannel ? [{ channel: match.twitchChannel, language: 'en', isOfficial: true }] : [],
    sources: [],
    stakes: null,
    headToHead: [],
    sideA: null,
    sideB: null,
    otherLiveMatches: [],
    ...match,
    games: match.games.map(game => ({
      status: game.winnerTeamId ? 'completed' : 'scheduled',
      startTime: null,
      lengthSeconds: null,
      teamA: null,
      teamB: null,
      ...game,
    })),
  };
}

export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: 'news-1',
    title: 'Sample Wolves promote Kestrel',
    body: 'The academy mid laner joins the starting five.',
    imageUrl: null,
    sourceUrl: null,
    category: 'roster',
    teamIds: [],
    playerIds: [],
    leagueIds: [],
    eventLeagueIds: [],
    publishedAt: getTimeFromNow(-120),
    ...overrides,
  };
}

export function buildNewsDetail(overrides: Partial<NewsDetail> = {}): NewsDetail {
  return { teams: [], players: [], ...buildNewsItem(overrides) };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    isPersonalised: false,
    listedTeamIds: [],
    listedLeagueIds: [],
    liveMatches: [],
    nextMatches: [],
    recentResults: [],
    catchUp: [],
    news: [],
    ...overrides,
  };
}
