import { getCyclicItem, pickItem } from '../season/random';
import { countWins } from '../season/series';
import { PLAYERS } from '../season/teams';
import type { MatchState, Team } from '../season/types';
import type { Article } from './articles';

const REPORT_COUNT = 12;
const MATCHES_PER_REPORT = 5;

interface ReportFacts {
  winner: string;
  loser: string;
  score: string;
  player: string;
  league: string;
}

type ReportTemplate = (facts: ReportFacts) => Pick<Article, 'category' | 'title' | 'paragraphs'>;

// prettier-ignore
const SWEEP_TEMPLATES: ReportTemplate[] = [
  ({ winner, loser, score, player, league }) => ({ category: 'result', title: `${winner} sweep ${loser}`, paragraphs: [
    `${winner} beat ${loser} ${score} in the ${league}, and were never behind in gold after the tenth minute.`,
    `${player} was voted player of the series. “We had a plan for their draft and, for once, we kept to it.”`] }),
  ({ winner, loser, score, player, league }) => ({ category: 'result', title: `No way through for ${loser}`, paragraphs: [
    `${loser} went down ${score} to ${winner}, who gave up only one dragon in their most disciplined ${league} series so far.`,
    `“Nothing flashy,” said ${player}. “We were first to every objective, and that was enough.”`] }),
  ({ winner, loser, score, player }) => ({ category: 'highlight', title: `${player} goes deathless against ${loser}`, paragraphs: [
    `${loser} spent three bans and most of their jungler’s time on ${player}, and had nothing to show for it.`,
    `The best moment of the ${score} win for ${winner} was an escape from a four-player dive on 30 health.`] }),
  ({ winner, loser, score, player, league }) => ({ category: 'result', title: `${winner} need under an hour against ${loser}`, paragraphs: [
    `No game of the ${score} win reached the second Baron, which makes it one of the shortest ${league} series of the split.`,
    `${player} had first blood before the third minute. “After that we only had to avoid getting clever.”`] }),
  ({ winner, loser, score, player }) => ({ category: 'highlight', title: `${player} brings out a pick that nobody had prepared for`, paragraphs: [
    `The champion had not been seen on stage for three years, and the ${loser} coaches could be seen looking it up.`,
    `${winner} won ${score}. “I have eleven games on it,” ${player} admitted. “Twelve now.”`] }),
  ({ winner, loser, score, player, league }) => ({ category: 'result', title: `Early dragons carry ${winner} to a ${score} win`, paragraphs: [
    `${winner} took the first four dragons of every game and left ${loser} to chase the ${league} series from the start.`,
    `${player} credited the analysts, who had noticed that their opponents never ward the river before six minutes.`] }),
];

// prettier-ignore
const CONTESTED_TEMPLATES: ReportTemplate[] = [
  ({ winner, loser, score, player, league }) => ({ category: 'result', title: `${winner} outlast ${loser}`, paragraphs: [
    `The last game ran past 40 minutes before ${winner} won the fight at Elder Dragon and closed out a ${score} ${league} win.`,
    `“They made us earn every ward,” said ${player}. “I would happily not play them again for a while.”`] }),
  ({ winner, loser, score, player, league }) => ({ category: 'result', title: `${winner} hold their nerve to win ${score}`, paragraphs: [
    `${loser} had an inhibitor down and Baron in sight, but ${winner} defended twice and then walked up the middle lane.`,
    `${player} dealt a third of the team’s damage in one of the closest ${league} series of the week.`] }),
  ({ winner, loser, score, player }) => ({ category: 'highlight', title: `The flank by ${player} that broke ${loser}`, paragraphs: [
    `${player} waited 50 seconds in an unwarded bush before catching three ${loser} players on their way to the dragon.`,
    `${winner} ended the game from that fight and took the series ${score}.`] }),
];

function buildReport(match: MatchState, winner: Team, loser: Team): Article {
  const loserWins = countWins(match.gameWinners, loser);
  const players = PLAYERS.filter(
    player => player.teamId === winner.id && player.isActive && player.role !== 'coach',
  );
  const player = pickItem(players, `report-player:${match.id}`).handle;
  const formatText = getCyclicItem(
    loserWins === 0 ? SWEEP_TEMPLATES : CONTESTED_TEMPLATES,
    match.id / MATCHES_PER_REPORT,
  );
  const score = `${countWins(match.gameWinners, winner)}–${loserWins}`;
  return {
    ...formatText({
      winner: winner.name,
      loser: loser.name,
      score,
      player,
      league: match.stage.split.league.code,
    }),
    id: `report-${match.id}`,
    tags: [winner.name, loser.name, player],
    coverCode: winner.code,
    publishedAt: match.modifiedAt,
  };
}

/** Builds a report on every fifth of the latest finished series. */
export function listMatchReports(matches: MatchState[]): Article[] {
  return matches
    .filter(match => match.status === 'finished' && match.bestOf > 1 && match.id % MATCHES_PER_REPORT === 0)
    .sort((first, second) => second.modifiedAt - first.modifiedAt)
    .slice(0, REPORT_COUNT)
    .flatMap(match => {
      const loser = match.teams.find(team => team !== match.winner);
      return match.winner && loser ? [buildReport(match, match.winner, loser)] : [];
    });
}
