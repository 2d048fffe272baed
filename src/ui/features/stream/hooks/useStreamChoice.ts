import { useState } from 'react';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectStreamLanguage, streamLanguageChosen } from '@data/store/preferences';
import { getBaseLanguage, rankStreams } from '@domain/streams';
import type { Stream } from '@domain/types';
import { useLanguage } from '@ui/shared/i18n/useLanguage';

export type StreamChoice = {
  streams: Stream[];
  /** The selected stream, then the others from the most to the least suitable. */
  rankedStreams: Stream[];
  selectStream: (stream: Stream) => void;
};

/** Until one is tapped, selects the language that was chosen last, else the app's, else English. */
export function useStreamChoice(streams: Stream[]): StreamChoice {
  const dispatch = useStoreDispatch();
  const appLanguage = useLanguage();
  const storedLanguage = useStoreSelector(selectStreamLanguage);
  const [tappedChannel, setTappedChannel] = useState<string>();
  const byLanguage = rankStreams(streams, [storedLanguage ?? appLanguage, appLanguage, 'en']);
  return {
    streams,
    rankedStreams: [
      ...byLanguage.filter(stream => stream.channel === tappedChannel),
      ...byLanguage.filter(stream => stream.channel !== tappedChannel),
    ],
    selectStream(stream) {
      setTappedChannel(stream.channel);
      const language = getBaseLanguage(stream);
      if (language !== null) dispatch(streamLanguageChosen(language));
    },
  };
}
