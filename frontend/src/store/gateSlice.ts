import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { GATE_TRIES } from '@/constants/gate';
import { signedIn, signedOut } from './sessionSlice';

export type GateState = {
  /** Never persisted, so every launch starts locked. */
  unlocked: boolean;
  failures: number;
  /** The browser's WebAuthn credential for this sign-in. */
  credential: string | null;
  /** The last sign-out was the gate's. */
  lockedOut: boolean;
};

const initialState: GateState = {
  unlocked: false,
  failures: 0,
  credential: null,
  lockedOut: false,
};

export const gateSlice = createSlice({
  name: 'gate',
  initialState,
  reducers: {
    gatePassed(state, { payload }: PayloadAction<string | undefined>) {
      state.unlocked = true;
      state.failures = 0;
      state.credential = payload ?? state.credential;
    },
    gateFailed(state) {
      state.failures += 1;
    },
    gateClosed(state) {
      state.unlocked = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, () => initialState)
      .addCase(signedOut, (state) => ({
        ...initialState,
        lockedOut: state.failures >= GATE_TRIES,
      })),
});

export const { gatePassed, gateFailed, gateClosed } = gateSlice.actions;
