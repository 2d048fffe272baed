import type { KnockoutMatch, League, Match, Team } from '@domain/types';

import { buildFavourite } from '../accountBuilders';
import {
  buildHome,
  buildMatchDetail,
  buildNewsDetail,
  buildNewsItem,
  buildPage,
  buildPlayerDetail,
  buildSplit,
  buildTeamDetail,
} from '../builders';
import type { DeviceOptions } from '../fakeDevice';
import { buildLeagueDetail, buildStageTable } from '../leagueBuilders';
import { buildPushMessage, buildScheduledAlert } from '../notificationBuilders';
import {
  getForm,
  getPlayer,
  getPlayerStatistics,
  getSplitStatistics,
  getTeamStatistics,
  listGames,
  listStandingRows,
  listTeamMatches,
} from './aggregates';
import { getWinner, LEC, TEAMS, WORLDS } from './generateSeason';

const [FAVOURITE_TEAM] = TEAMS;

/** Newest first. */
function listResults(matches: Match[]) {
  return matches.filter(match => match.status === 'completed').reverse();
}

function listUpcoming(matches: Match[]) {
  return matches.filter(match => match.status !== 'completed');
}

function findChampion(season: Match[], league: League): Team | null {
  const final = listResults(season).find(match => match.id === `${league.id}-final`);
  return final ? getWinner(final) : null;
}

function listTableResults(season: Match[], league: League) {
  return listResults(season).filter(match => match.stageId === (league === LEC ? 'winter' : 'swiss'));
}

function findStanding(season: Match[], team: Team) {
  return listStandingRows(listTableResults(season, LEC)).find(row => row.team === team);
}

function getLeagueDetail(season: KnockoutMatch[], league: League) {
  const matches = season.filter(match => match.splitId === league.currentSplitId);
  const split = buildSplit({
    id: league.currentSplitId,
    leagueId: league.id,
    champion: findChampion(season, league),
  });
  const rows = listStandingRows(listTableResults(season, league));
  const swissRound = { number: 2, count: 3, matches: matches.filter(match => match.round === 'Round 2') };
  const stageId = `${league.id}-playoffs`;
  return {
    ...buildLeagueDetail(league),
    split,
    splits: [split],
    standings: rows,
    stageTables: [buildStageTable({ rows, swissRound: league === WORLDS ? swissRound : null })],
    results: buildPage(listResults(matches)),
    upcoming: buildPage(listUpcoming(matches)),
    brackets: [{ stageId, name: 'Playoffs', matches: matches.filter(match => match.stageId === stageId) }],
    statistics: getSplitStatistics(listResults(matches)),
    currentSplit: split,
    featuredMatch: listUpcoming(matches)[0] ?? matches.at(-1),
  };
}

function getMatchRoutes(season: KnockoutMatch[], match: KnockoutMatch) {
  const earlierResults = listResults(season).filter(other => other.startTime < match.startTime);
  const getSide = (team: Team | null) =>
    team && {
      standing: findStanding(season, team),
      form: getForm(earlierResults, team),
      roster: [getPlayer(team)],
      lineUp: match.games.map(game => ({ ...getPlayer(team), id: `${team.id}-${game.number}` })),
    };
  const games = listGames(match);
  const detail = {
    ...buildMatchDetail(match),
    games,
    sideA: getSide(match.teamA),
    sideB: getSide(match.teamB),
    headToHead: match.teamB ? listTeamMatches(listTeamMatches(earlierResults, match.teamA), match.teamB) : [],
  };
  const replays = games.map(({ number }) => ({
    gameNumber: number,
    channel: 'lec',
    videoId: '1',
    startSeconds: 0,
    endSeconds: 3_000,
  }));
  return {
    [`GET /matches/${match.id}`]: detail,
    [`GET /matches/${match.id}/games`]: { match, games },
    [`GET /matches/${match.id}/replays`]: {
      match,
      streams: detail.streams,
      areReplaysEnabled: true,
      replays,
    },
  };
}

/** Only a winner gets a story. The team's five announcements are older. */
function listStories(results: Match[], team: Team) {
  const highlights = results
    .filter(match => getWinner(match) === team)
    .map(match => buildNewsItem({ id: `story-${match.id}`, category: 'highlight' }));
  const announcements = [1, 2, 3, 4, 5].map(number =>
    buildNewsItem({
      id: `announcement-${number}`,
      category: 'announcement',
      title: `Announcement ${number}`,
    }),
  );
  return [...highlights.slice(0, 5), ...announcements];
}

function getTeamRoutes(season: Match[], team: Team) {
  const results = listResults(listTeamMatches(season, team));
  const upcoming = listUpcoming(listTeamMatches(season, team));
  const standing = findStanding(season, team);
  const titles = [LEC, WORLDS]
    .filter(league => findChampion(season, league) === team)
    .map(league => ({ league, splitId: league.currentSplitId, splitName: '2027', hasMatches: true }));
  return {
    [`GET /teams/${team.id}`]: {
      ...buildTeamDetail(team),
      standing,
      titles,
      form: getForm(results, team),
      upcomingMatches: upcoming,
      recentResults: results,
      statistics: getTeamStatistics(results, team),
      news: listStories(results, team),
    },
    [`GET /teams/${team.id}/matches`]: ({ query }) =>
      buildPage(query.list === 'results' ? results : upcoming),
    [`GET /players/${getPlayer(team).id}`]: {
      ...buildPlayerDetail({ ...getPlayer(team), team }),
      standing,
      recentMatches: [...upcoming.filter(match => match.status === 'live'), ...results],
      statistics: getPlayerStatistics(results, team),
      news: listStories(results, team),
    },
  };
}

function getHome(season: Match[], listedMatches: Match[], story) {
  const isPersonalised = listedMatches !== season;
  const catchUp = listResults(listedMatches).map(match => ({
    match,
    rankA: findStanding(season, match.teamA).rank,
    rankB: findStanding(season, match.teamB).rank,
    isElimination: match.round === 'Semifinal',
  }));
  return buildHome({
    isPersonalised,
    listedTeamIds: isPersonalised ? [FAVOURITE_TEAM.id] : [],
    liveMatches: season.filter(match => match.status === 'live'),
    nextMatches: listedMatches.filter(match => match.status === 'scheduled'),
    recentResults: listResults(listedMatches),
    catchUp,
    news: isPersonalised ? listStories(listResults(listedMatches), FAVOURITE_TEAM) : [story],
  });
}

/** Every match alert that the server has for `matches`. */
function listMessages(matches: Match[]) {
  return matches
    .filter(match => match.status !== 'scheduled')
    .map(match => {
      const type = match.status === 'live' ? 'match-start' : 'match-result';
      return buildPushMessage({
        type,
        eventKey: `${type}:${match.id}`,
        match,
        isPlayoff: match.bestOf === 5,
      });
    });
}

/** The API of `season`, for a guest or for a user whose favourite is the first team. */
export function serveSeason(season: KnockoutMatch[]): Pick<DeviceOptions, 'routes' | 'account'> {
  const followedMatches = listTeamMatches(season, FAVOURITE_TEAM);
  const upcoming = listUpcoming(followedMatches);
  const winner = getWinner(listResults(season)[0]);
  const story = buildNewsDetail({
    category: 'result',
    title: `${winner.name} win`,
    body: winner.name,
    teams: [winner],
  });
  const leagues = [LEC, WORLDS].map(league => getLeagueDetail(season, league));
  const nextTableMatch = upcoming.find(match => !match.hasSeededTeam && match.previousMatchIds.length === 0);
  const alerts = upcoming
    .filter(match => match.status === 'scheduled')
    .map(match => buildScheduledAlert(match));
  return {
    account: {
      favourites: [
        buildFavourite({ kind: 'team', team: FAVOURITE_TEAM, nextMatch: upcoming[0], nextTableMatch }),
      ],
    },
    routes: Object.assign(
      {
        'GET /home': ({ token }) => getHome(season, token ? followedMatches : season, story),
        'GET /matches': ({ query }) => buildPage(query.favourites ? followedMatches : season),
        'GET /leagues': buildPage(leagues),
        'GET /leagues/lec': leagues[0],
        'GET /leagues/worlds': leagues[1],
        'GET /teams': buildPage(TEAMS),
        'GET /search': {
          leagues,
          teams: [FAVOURITE_TEAM],
          players: [{ ...getPlayer(FAVOURITE_TEAM), team: FAVOURITE_TEAM }],
        },
        'GET /news': buildPage([story]),
        'GET /news/news-1': story,
        'GET /notifications': buildPage(listMessages(followedMatches)),
        'GET /notifications/scheduled': buildPage(alerts),
      },
      ...season.map(match => getMatchRoutes(season, match)),
      getTeamRoutes(season, FAVOURITE_TEAM),
    ),
  };
}
