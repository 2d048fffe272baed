import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_QUIET_HOURS, type QuietHours } from '@domain/quietHours';
import type { WatchedGame } from '@domain/replays';
import { DEFAULT_SPOILER_SETTINGS, type SpoilerSettings } from '@domain/spoilers';
import { LANGUAGES } from '@locales/registry';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

// Revealing every game and story of every league stores about 15,000 keys a season. The limit is about 700 kB,
// and Android cannot read a row above 2 MB.
const MAX_REVEALED_KEY_COUNT = 30_000;
// More than the games that Twitch still has of every league.
const MAX_WATCHED_GAME_COUNT = 1_000;

export interface Preferences {
  theme: (typeof THEME_PREFERENCES)[number];
  language: (typeof LANGUAGE_PREFERENCES)[number];
  spoilers: SpoilerSettings;
  /** The series that the user has cleared from "While you were away". */
  clearedMatchIds: string[];
  quietHours: QuietHours;
  /** The language of the stream that the user chose last. */
  streamLanguage: string | null;
  /** The games whose replay has played, oldest first. */
  watchedGames: WatchedGame[];
}

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  spoilers: DEFAULT_SPOILER_SETTINGS,
  clearedMatchIds: [],
  quietHours: DEFAULT_QUIET_HOURS,
  streamLanguage: null,
  watchedGames: [],
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<Preferences['theme']>) {
      state.theme = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Preferences['language']>) {
      state.language = payload;
    },
    quietHoursChanged(state, { payload }: PayloadAction<QuietHours>) {
      state.quietHours = payload;
    },
    spoilerProtectionSwitched(state, { payload }: PayloadAction<boolean>) {
      state.spoilers.isEnabled = payload;
    },
    spoilerLeaguesChosen(state, { payload }: PayloadAction<SpoilerSettings['leagueIds']>) {
      state.spoilers.leagueIds = payload;
    },
    spoilersRevealed({ spoilers }, { payload: keys }: PayloadAction<string[]>) {
      spoilers.revealedKeys = [...spoilers.revealedKeys, ...new Set(keys)].slice(-MAX_REVEALED_KEY_COUNT);
    },
    spoilersConcealed({ spoilers }, { payload: keys }: PayloadAction<string[]>) {
      spoilers.revealedKeys = spoilers.revealedKeys.filter(key => !keys.includes(key));
    },
    clearedSeriesChanged(state, { payload: matchIds }: PayloadAction<string[]>) {
      state.clearedMatchIds = matchIds;
    },
    streamLanguageChosen(state, { payload }: PayloadAction<string>) {
      state.streamLanguage = payload;
    },
    gameWatched(state, { payload }: PayloadAction<WatchedGame>) {
      const isKnown = state.watchedGames.some(
        game => game.matchId === payload.matchId && game.number === payload.number,
      );
      if (!isKnown) state.watchedGames = [...state.watchedGames, payload].slice(-MAX_WATCHED_GAME_COUNT);
    },
  },
  selectors: {
    selectStreamLanguage: state => state.streamLanguage,
    selectWatchedGames: state => state.watchedGames,
    selectThemePreference: state => state.theme,
    selectLanguagePreference: state => state.language,
    selectQuietHours: state => state.quietHours,
    selectSpoilerSettings: state => state.spoilers,
    selectClearedMatchIds: state => state.clearedMatchIds,
  },
});

export const {
  themeChosen,
  languageChosen,
  quietHoursChanged,
  spoilerProtectionSwitched,
  spoilerLeaguesChosen,
  spoilersRevealed,
  spoilersConcealed,
  clearedSeriesChanged,
  streamLanguageChosen,
  gameWatched,
} = preferencesSlice.actions;
export const {
  selectThemePreference,
  selectLanguagePreference,
  selectClearedMatchIds,
  selectQuietHours,
  selectSpoilerSettings,
  selectStreamLanguage,
  selectWatchedGames,
} = preferencesSlice.selectors;
