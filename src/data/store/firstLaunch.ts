import { createSlice } from '@reduxjs/toolkit';

import { spoilerProtectionSwitched } from './preferences';

export const firstLaunchSlice = createSlice({
  name: 'firstLaunch',
  // A phone that has earlier rows but not this one already had the app.
  initialState: { isPending: false },
  reducers: {
    firstLaunchSkipped: () => ({ isPending: false }),
  },
  extraReducers: builder => {
    builder.addCase(spoilerProtectionSwitched, () => ({ isPending: false }));
  },
  selectors: {
    selectIsFirstLaunchPending: state => state.isPending,
  },
});

export const { firstLaunchSkipped } = firstLaunchSlice.actions;
export const { selectIsFirstLaunchPending } = firstLaunchSlice.selectors;
