import type { Profile, SignInRequest } from '@food-delivery/domain';
import { closeSignIn, fetchProfile, openSignIn } from '@/services/authService';
import { tokens } from '@/services/http';
import { selectProfile, signedIn, signedOut } from './sessionSlice';
import type { AppThunk } from './types';

function enter(profile: Profile): AppThunk {
  return (dispatch, getState) => {
    const returning = getState().session.forcedOutId === profile.id;
    dispatch(signedIn({ profile, returning }));
  };
}

/** Rejects with the server's refusal. */
export function signIn(request: SignInRequest): AppThunk<Promise<Profile>> {
  return async (dispatch) => {
    const { profile, ...pair } = await openSignIn(request);
    await tokens.save({ ...pair, accountId: profile.id });
    dispatch(enter(profile));
    return profile;
  };
}

/** Works offline too: the device forgets its tokens whether or not the server hears of it. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const saved = await tokens.signIn().catch(() => null);
    dispatch(signedOut({ forced: false }));
    await Promise.allSettled([
      tokens.save(null),
      saved && closeSignIn(saved.refreshToken),
    ]);
  };
}

export function forceSignOut(): AppThunk {
  return (dispatch, getState) => {
    if (selectProfile(getState())) dispatch(signedOut({ forced: true }));
  };
}

/** Brings the session into line with the stored tokens, which another tab may have changed. */
export function followStoredSignIn(forced: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const saved = await tokens.reload();
    const profile = selectProfile(getState());
    if (saved?.accountId === profile?.id) return;
    if (profile) dispatch(signedOut({ forced }));
    if (saved) dispatch(enter(await fetchProfile()));
  };
}
