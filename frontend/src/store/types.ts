import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { createReducer } from './reducer';

export type RootState = ReturnType<ReturnType<typeof createReducer>>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;
/** Adds a listener. Its effect starts within the dispatch, right after the reducers. */
export type Listen = TypedStartListening<RootState, AppDispatch>;
