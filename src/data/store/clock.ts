import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// The Date header has a resolution of one second.
const OFFSET_TOLERANCE_MS = 2_000;

export interface ClockState {
  /** Server time minus device time. */
  offsetMs: number;
  /** The `changedAt` of this device's latest change. */
  lastChangedAt: number;
}

interface ServerTimeSample {
  serverTime: number;
  /** The device's times at which the request was sent and its response received. */
  sentAt: number;
  receivedAt: number;
}

const initialState: ClockState = { offsetMs: 0, lastChangedAt: 0 };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    serverTimeObserved(
      state,
      { payload: { serverTime, sentAt, receivedAt } }: PayloadAction<ServerTimeSample>,
    ) {
      // The server read its clock at some point of the request, so a slow response only bounds the offset.
      const offsetMs = Math.min(Math.max(state.offsetMs, serverTime - receivedAt), serverTime - sentAt);
      if (Math.abs(offsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS) state.offsetMs = offsetMs;
      // A change made while the device clock was ahead must not push every later change into the future.
      state.lastChangedAt = Math.min(state.lastChangedAt, receivedAt + state.offsetMs + OFFSET_TOLERANCE_MS);
    },
    changeTimeAllocated(state, { payload: deviceTime }: PayloadAction<number>) {
      state.lastChangedAt = Math.max(deviceTime + state.offsetMs, state.lastChangedAt + 1);
    },
  },
  selectors: {
    selectClockOffsetMs: state => state.offsetMs,
  },
});

export const { serverTimeObserved, changeTimeAllocated } = clockSlice.actions;
export const { selectClockOffsetMs } = clockSlice.selectors;
