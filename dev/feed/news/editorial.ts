import { getUtcDayStart, HOUR_MS } from '../season/time';
import type { Article } from './articles';

const INTERVAL_MS = 17 * HOUR_MS;

/** Newest first. None of them states a result, so none can contradict the generated season. */
// prettier-ignore
const STORIES: Omit<Article, 'id' | 'publishedAt'>[] = [
  { category: 'roster', coverCode: 'WLF', tags: ['Sample Wolves', 'Kestrel'], title: 'Sample Wolves promote Kestrel to the starting five', paragraphs: [
    'Sample Wolves will start their academy mid laner for the rest of the split, the club has confirmed.',
    'Kestrel, 19, stood in for two series last autumn and impressed with his calm in late team fights. “He asks better questions than players with five years on stage,” said head coach Altvater.',
    'The coaching staff expect no further changes before the playoffs.'] },
  { category: 'highlight', coverCode: 'TGR', tags: ['Seoul Tigers', 'Prowl'], title: 'The Baron steal that turned game two', paragraphs: [
    'Seoul Tigers were 6,000 gold behind and had no vision of the pit when Prowl jumped the wall alone.',
    'His Smite landed with 41 health to spare. The Tigers took three towers with the buff and never gave the map back.',
    '“I counted their damage out loud,” he said afterwards. “My team told me to stop counting and jump.”'] },
  { category: 'announcement', coverCode: 'LEC', tags: ['Lisbon Ravens'], title: 'The LEC finals are moving to Lisbon', paragraphs: [
    'The last two days of the LEC playoffs will be played in front of 12,000 fans on the bank of the Tagus, the league’s first visit to Portugal.',
    'Tickets go on sale next Friday. Lisbon Ravens season-ticket holders can book a day early, whether or not their team qualifies.'] },
  { category: 'roster', coverCode: 'FOX', tags: ['Ember Foxes', 'Cinder'], title: 'Cinder signs for two more years at Ember Foxes', paragraphs: [
    'The mid laner has ended weeks of speculation by extending his contract, turning down two offers from North America.',
    '“I have a room with my name on the door and a jungler who knows what I want before I do,” he said. “Why would I start again?”'] },
  { category: 'announcement', coverCode: 'LCK', tags: ['Seoul Tigers', 'Busan Eagles'], title: 'LCK keeps Fearless Draft for the whole season', paragraphs: [
    'A champion picked in one game will stay unavailable for the rest of the series, in the playoffs as well as the regular season.',
    'The league says 40 more champions were played last year than the year before. Seoul Tigers and Busan Eagles had both asked for the rule to stay.'] },
  { category: 'roster', coverCode: 'BUL', tags: ['Toro Madrid', 'Ráfaga'], title: 'Ráfaga returns to Toro Madrid as head coach', paragraphs: [
    'Six years after his last game as their support, Ráfaga is back in Madrid to lead the coaching staff.',
    'He spent the time in the national league, where his teams were known for early dives and very short games. He promises “the same, with better wards”.'] },
  { category: 'highlight', coverCode: 'DRG', tags: ['Jade Dragons', 'Pearl'], title: 'Pearl’s pentakill, frame by frame', paragraphs: [
    'Eleven seconds, five kills and not one point of damage taken: the Jade Dragons bot laner has produced the clip of the split.',
    'The replay shows the part that was easy to miss. He holds Flash through two ultimates, and spends it only to go forward.'] },
  { category: 'announcement', coverCode: 'FST', tags: ['São Paulo Toucans'], title: 'São Paulo Toucans will represent Brazil at First Stand', paragraphs: [
    'The Brazilian champions complete the field of eight for the first international event of the year.',
    'A three-round Swiss stage sends four teams to the knockout matches, which are all best of five.'] },
  { category: 'roster', coverCode: 'KRK', tags: ['Baltic Kraken', 'Žaibas'], title: 'Žaibas cleared to play after wrist injury', paragraphs: [
    'Baltic Kraken’s bot laner is back in full practice after five weeks of rest and physiotherapy.',
    'The club will limit him to two practice blocks a day for the next month, and has extended the same rule to its academy.'] },
  { category: 'announcement', coverCode: 'LPL', tags: ['Jade Dragons', 'Crimson Cobras'], title: 'How the LPL’s two groups work', paragraphs: [
    'Fourteen teams are divided into two groups of seven and play only within their own. Jade Dragons head Group A and Crimson Cobras head Group B.',
    'The eight best records across both groups reach a single-elimination bracket, so a strong group can send more than four.'] },
  { category: 'roster', coverCode: 'BSN', tags: ['Dakota Bison', 'Stampede'], title: 'Dakota Bison name Stampede as captain', paragraphs: [
    'The jungler takes over the role in his third season with the club, after a vote among the players.',
    '“He was already doing all the talking,” said coach Rancher. “Now he has to do the interviews too.”'] },
  { category: 'highlight', coverCode: 'RVN', tags: ['Lisbon Ravens', 'Corvo'], title: 'Corvo’s back door, with three seconds to spare', paragraphs: [
    'While four Ravens held their own Nexus, their top laner teleported to a ward that had sat unnoticed for two minutes.',
    'Both bases were open, and the observers had to split the screen. The crowd saw which Nexus fell first before the players did.'] },
  { category: 'announcement', coverCode: 'LCS', tags: ['Toronto Beavers'], title: 'LCS takes a weekend on the road to Toronto', paragraphs: [
    'Four regular-season series will leave the studio for Toronto, with the Beavers playing on both days.',
    'The league plans two more road shows this year if the arena sells out.'] },
  { category: 'roster', coverCode: 'ELP', tags: ['Saigon Elephants', 'Phượng'], title: 'Phượng turns down a move to stay in Saigon', paragraphs: [
    'The Elephants’ mid laner had been linked with three LPL clubs since the end of last season.',
    'She says the decision was simple: “I want to take a Vietnamese team out of the Swiss stage. I can’t do that from Shanghai.”'] },
  { category: 'announcement', coverCode: 'WORLDS', tags: [], title: 'Worlds keeps its 16-team Swiss stage', paragraphs: [
    'Three wins will again send a team to the quarter-finals, and three losses will send it home.',
    'Korea has four places; EMEA, China and North America three each; Asia-Pacific two and Brazil one.'] },
  { category: 'roster', coverCode: 'OWL', tags: ['Night Owls', 'Minerva'], title: 'Night Owls rebuild around Minerva', paragraphs: [
    'The Greek mid laner is the only player left from last year’s line-up, and had a say in all four signings.',
    'The new roster has an average age of 20. The club says it will be judged over two seasons, not one split.'] },
  { category: 'announcement', coverCode: null, tags: [], title: 'All five leagues move to the new patch next week', paragraphs: [
    'The update slows the first dragon by a minute and gives early towers more armour, two changes aimed at lane swaps.',
    'Teams have had it on the practice servers for ten days. The newest champion stays disabled until the playoffs.'] },
  { category: 'roster', coverCode: 'RON', tags: ['Osaka Ronin', 'Ryū'], title: 'Ryū moves from bot lane to mid for Osaka Ronin', paragraphs: [
    'The Ronin have made the swap permanent after a month of trying it in practice.',
    '“I played mages in the bot lane anyway,” Ryū said. “Now nobody takes my minions.”'] },
];

/** The ids are constant and the dates follow the current day, so a later run updates the stored items. */
export function listEditorialArticles(now: number): Article[] {
  return STORIES.map((story, index) => ({
    ...story,
    id: `story-${index + 1}`,
    publishedAt: getUtcDayStart(now) - index * INTERVAL_MS,
  }));
}
