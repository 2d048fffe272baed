import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@domain/types';

import type { SliceThunk } from './thunk';

export interface SessionState {
  /** `channelId` is the push channel that the server has registered for this session. */
  current: (Session & { channelId?: string }) | null;
}

interface SessionEnd {
  userId: string;
  reason: 'signed-out' | 'deleted' | 'expired';
}

const initialState: SessionState = { current: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload: { token, user } }: PayloadAction<Session>) {
      state.current = { token, user };
    },
    sessionEnded(state, { payload }: PayloadAction<SessionEnd>) {
      if (state.current?.user.userId === payload.userId) state.current = null;
    },
    deviceRegistered(state, { payload }: PayloadAction<{ token: string; channelId: string }>) {
      if (state.current?.token === payload.token) state.current.channelId = payload.channelId;
    },
    passwordSet(state) {
      if (state.current) state.current.user.hasPassword = true;
    },
  },
  selectors: {
    selectSession: state => state.current,
    selectUser: state => state.current?.user ?? null,
    selectUserId: state => state.current?.user.userId ?? null,
  },
});

export const { sessionStarted, sessionEnded, deviceRegistered, passwordSet } = sessionSlice.actions;
export const { selectSession, selectUser, selectUserId } = sessionSlice.selectors;

/** Ends the session that owns `token`. A late 401 for an earlier session changes nothing. */
export function expireSession(token: string): SliceThunk<{ session: SessionState }> {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    if (session?.token === token) dispatch(sessionEnded({ userId: session.user.userId, reason: 'expired' }));
  };
}
