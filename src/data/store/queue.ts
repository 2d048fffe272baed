import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSameTarget, type FollowChange, type FollowTarget } from '@domain/followChanges';

import { changeTimeAllocated, type ClockState } from './clock';
import { selectUserId, sessionEnded, type SessionState } from './session';
import type { SliceThunk } from './thunk';

/** The unsent changes of each user, oldest first. A user whose session expired keeps an entry. */
export type QueueState = Record<string, FollowChange[]>;

type UserChange = PayloadAction<{ userId: string; change: FollowChange }>;

const initialState: QueueState = {};
const EMPTY_QUEUE: FollowChange[] = [];

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    changeQueued(state, { payload: { userId, change } }: UserChange) {
      const others = (state[userId] ?? []).filter(queued => !isSameTarget(queued.target, change.target));
      state[userId] = [...others, change];
    },
    /** Removes the change that a response answers, and keeps a newer change of the same target. */
    changeSettled(state, { payload: { userId, change } }: UserChange) {
      const remaining = (state[userId] ?? []).filter(
        queued => queued.changedAt !== change.changedAt || !isSameTarget(queued.target, change.target),
      );
      if (remaining.length > 0) state[userId] = remaining;
      else delete state[userId];
    },
    queueDiscarded(state, { payload: userId }: PayloadAction<string>) {
      delete state[userId];
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, { payload }) => {
      if (payload.reason !== 'expired') delete state[payload.userId];
    });
  },
});

export const { changeQueued, changeSettled, queueDiscarded } = queueSlice.actions;

/** The device or the server refused an addition. */
export const additionRefused = createAction<{ target: FollowTarget; reason: 'limit' | 'unavailable' }>(
  'queue/additionRefused',
);

/** The signed-in user's unsent changes. */
export function selectQueue(state: { session: SessionState; queue: QueueState }): FollowChange[] {
  const userId = selectUserId(state);
  return (userId !== null && state.queue[userId]) || EMPTY_QUEUE;
}

export function queueChange(
  userId: string,
  target: FollowTarget,
  isActive: boolean,
): SliceThunk<{ clock: ClockState }> {
  return (dispatch, getState) => {
    dispatch(changeTimeAllocated(Date.now()));
    dispatch(
      changeQueued({ userId, change: { target, isActive, changedAt: getState().clock.lastChangedAt } }),
    );
  };
}
