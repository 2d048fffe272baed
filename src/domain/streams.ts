import type { MatchDetail, Stream } from './types';

/** A live event carries `twitchChannel` but no `streams`, so it can announce a channel that they lack. */
export function listStreams({
  streams,
  twitchChannel,
}: Pick<MatchDetail, 'streams' | 'twitchChannel'>): Stream[] {
  if (twitchChannel === null || streams.some(stream => stream.channel === twitchChannel)) return streams;
  return [{ channel: twitchChannel, language: null, isOfficial: true }, ...streams];
}

/** The language without its region: "pt" for "pt-br". */
export function getBaseLanguage({ language }: Stream): string | null {
  return language?.split('-')[0] ?? null;
}

/** Orders `streams` by the index of their language in `languages`, the others last, and then official first. */
export function rankStreams(streams: Stream[], languages: string[]): Stream[] {
  function getLanguageRank(stream: Stream): number {
    const index = languages.findIndex(language => language === getBaseLanguage(stream));
    return index === -1 ? languages.length : index;
  }

  return [...streams].sort(
    (first, second) =>
      getLanguageRank(first) - getLanguageRank(second) ||
      Number(second.isOfficial) - Number(first.isOfficial),
  );
}
