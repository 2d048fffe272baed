import { DEFAULT_SPOILER_SETTINGS } from '@domain/spoilers';

import { gameWatched, preferencesSlice, spoilersRevealed } from './preferences';

it('keeps only the latest 30,000 reveals', () => {
  const revealedKeys = Array.from({ length: 30_000 }, (_, index) => `match:${index}`);
  const state = {
    ...preferencesSlice.getInitialState(),
    spoilers: { ...DEFAULT_SPOILER_SETTINGS, revealedKeys },
  };

  const { spoilers } = preferencesSlice.reducer(state, spoilersRevealed(['match:latest']));

  expect(spoilers.revealedKeys).toEqual([...revealedKeys.slice(1), 'match:latest']);
});

it('stores the key that the matches of a seeded phase share once', () => {
  const { spoilers } = preferencesSlice.reducer(undefined, spoilersRevealed(['phase:1', 'phase:1']));

  expect(spoilers.revealedKeys).toEqual(['phase:1']);
});

it('keeps only the latest 1,000 watched games', () => {
  const games = Array.from({ length: 1_000 }, (_, index) => ({ matchId: `match-${index}`, number: 1 }));
  const latestGame = { matchId: 'match-0', number: 2 };
  const state = { ...preferencesSlice.getInitialState(), watchedGames: games };

  const { watchedGames } = preferencesSlice.reducer(state, gameWatched(latestGame));

  expect(watchedGames).toEqual([...games.slice(1), latestGame]);
});
