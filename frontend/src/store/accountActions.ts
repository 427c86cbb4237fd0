import type {
  NewStore,
  Profile,
  ProfileChanges,
  SignInRequest,
  Store,
  StoreChanges,
  StoreStatusChange,
  Uuid,
} from '@food-delivery/domain';
import { updateProfile } from '@/services/accountService';
import { deviceCheck } from '@/services/deviceCheck';
import {
  createStore,
  setStoreStatus,
  updateStore,
} from '@/services/vendorService';
import { gatePassed } from './gateSlice';
import { signIn } from './session';
import { profileReceived } from './sessionSlice';
import { storeReceived } from './storesSlice';
import type { AppThunk } from './types';

/** Where the gate could only ask for the password again, typing it here has passed the gate. */
export function signInWithPassword(
  request: SignInRequest,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { role } = await dispatch(signIn(request));
    if (role === 'admin' && !(await deviceCheck.isAvailable()))
      dispatch(gatePassed());
  };
}

export function saveProfile(
  changes: ProfileChanges,
): AppThunk<Promise<Profile>> {
  return async (dispatch) =>
    dispatch(profileReceived(await updateProfile(changes))).payload;
}

function keepStore(call: () => Promise<Store>): AppThunk<Promise<Store>> {
  return async (dispatch) => dispatch(storeReceived(await call())).payload;
}

export function applyForStore(details: NewStore) {
  return keepStore(() => createStore(details));
}

export function changeStore(id: Uuid, changes: StoreChanges) {
  return keepStore(() => updateStore(id, changes));
}

export function moveStore(id: Uuid, change: StoreStatusChange) {
  return keepStore(() => setStoreStatus(id, change));
}

export function resubmitStore(id: Uuid, details: NewStore) {
  return keepStore(async () => {
    const edited = await updateStore(id, details);
    // A first try whose reply was lost may have moved it already.
    return edited.status === 'rejected'
      ? setStoreStatus(id, { to: 'pending' })
      : edited;
  });
}
