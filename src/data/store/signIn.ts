import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FollowTarget } from '@domain/followChanges';

import { sessionStarted } from './session';

export type SignInIntent = 'sign-in' | 'sign-up';

export interface MagicLinkRequest {
  email: string;
  intent: SignInIntent | 'reset-password';
  /** Proves on redemption that this device requested the link. */
  requestSecret: string;
  /** The guest's star, bell or picked teams, added when `email` signs in. */
  pendingTargets: FollowTarget[];
}

export interface SignInState {
  /** The open sign-in sheet, with the star, bell or picked teams that opened it. */
  prompt: { pendingTargets: FollowTarget[] } | null;
  magicLinkRequest: MagicLinkRequest | null;
}

const initialState: SignInState = { prompt: null, magicLinkRequest: null };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInPrompted(state, { payload: pendingTargets }: PayloadAction<FollowTarget[]>) {
      state.prompt = { pendingTargets };
    },
    signInDismissed(state) {
      state.prompt = null;
    },
    magicLinkRequested(state, { payload }: PayloadAction<MagicLinkRequest>) {
      state.magicLinkRequest = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionStarted, () => initialState);
  },
  selectors: {
    selectSignInPrompt: state => state.prompt,
    selectMagicLinkRequest: state => state.magicLinkRequest,
  },
});

export const { signInPrompted, signInDismissed, magicLinkRequested } = signInSlice.actions;
export const { selectSignInPrompt, selectMagicLinkRequest } = signInSlice.selectors;
