import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The tokens of signed-out sessions that the server has not ended yet. */
const initialState: string[] = [];

export const revocationsSlice = createSlice({
  name: 'revocations',
  initialState,
  reducers: {
    revocationQueued: (tokens, { payload }: PayloadAction<string>) => [...tokens, payload],
    revocationSettled: (tokens, { payload }: PayloadAction<string>) =>
      tokens.filter(token => token !== payload),
  },
});

export const { revocationQueued, revocationSettled } = revocationsSlice.actions;
