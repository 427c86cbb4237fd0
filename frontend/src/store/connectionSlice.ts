import type { OrderDeadlines } from '@food-delivery/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../services/failure';
import type { LinkStatus } from '../services/liveConnection';
import { frame } from './frames';
import { signedOut } from './sessionSlice';

export interface ConnectionState {
  status: LinkStatus;
  /** Why the last refetch of orders and stores failed, until one succeeds. */
  syncFailure: Failure | null;
  /** The server's clock less the device's. Kept, so that timers are right after an offline launch. */
  clockOffsetMs: number;
  deadlines: OrderDeadlines;
}

const initialState: ConnectionState = {
  status: 'connecting',
  syncFailure: null,
  clockOffsetMs: 0,
  deadlines: { reminder_seconds: 300, late_seconds: 600, expiry_seconds: 1800 },
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    linkChanged(state, { payload }: PayloadAction<LinkStatus>) {
      state.status = payload;
    },
    syncEnded(state, { payload }: PayloadAction<Failure | null>) {
      state.syncFailure = payload;
    },
    clockMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frame('ready'), (state, { payload }) => {
        state.deadlines = payload.deadlines;
      })
      .addCase(signedOut, (state) => {
        state.status = 'connecting';
        state.syncFailure = null;
      }),
  selectors: {
    selectLinkStatus: (state) => state.status,
    selectOffline: (state) => state.status === 'offline',
    selectSyncFailure: (state) => state.syncFailure,
    selectDeadlines: (state) => state.deadlines,
  },
});

export const { linkChanged, syncEnded, clockMeasured } =
  connectionSlice.actions;
export const {
  selectLinkStatus,
  selectOffline,
  selectSyncFailure,
  selectDeadlines,
} = connectionSlice.selectors;
