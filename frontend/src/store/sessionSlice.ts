import type { Profile, Uuid } from '@food-delivery/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  profile: Profile | null;
  /** The account that was signed out without asking, until the next sign-in. */
  forcedOutId: Uuid | null;
}

const initialState: SessionState = { profile: null, forcedOutId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** `returning` is true for the account that was last forced out. */
    signedIn: (
      _state,
      { payload }: PayloadAction<{ profile: Profile; returning: boolean }>,
    ) => ({ profile: payload.profile, forcedOutId: null }),
    /** The app was launched with a sign-in, and its cache has been read. */
    sessionResumed: (state) => state,
    signedOut: (state, { payload }: PayloadAction<{ forced: boolean }>) => ({
      profile: null,
      forcedOutId: payload.forced ? (state.profile?.id ?? null) : null,
    }),
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      if (state.profile?.id === payload.id) state.profile = payload;
    },
  },
  selectors: {
    selectProfile: (state) => state.profile,
    selectForcedOut: (state) => state.forcedOutId !== null,
  },
});

export const { signedIn, sessionResumed, signedOut, profileReceived } =
  sessionSlice.actions;
export const { selectProfile, selectForcedOut } = sessionSlice.selectors;
