import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

/** A synchronous thunk that reads only the slices in `State`. */
export type SliceThunk<State> = ThunkAction<void, State, undefined, UnknownAction>;
