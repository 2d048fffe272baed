import { DEFAULT_SPOILER_SETTINGS } from '@domain/spoilers';

import { preferencesSlice, spoilersRevealed } from './preferences';

it('keeps only the latest 5,000 reveals', () => {
  const revealedKeys = Array.from({ length: 5_000 }, (_, index) => `match:${index}`);
  const state = {
    ...preferencesSlice.getInitialState(),
    spoilers: { ...DEFAULT_SPOILER_SETTINGS, revealedKeys },
  };

  const { spoilers } = preferencesSlice.reducer(state, spoilersRevealed(['match:latest']));

  expect(spoilers.revealedKeys).toEqual([...revealedKeys.slice(1), 'match:latest']);
});
