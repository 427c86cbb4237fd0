// Relative imports only: the fault run uses this slice in Node.
import type { Message, Uuid } from '@food-delivery/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedMessage } from '../services/chat/Outbox';
import { frame } from './frames';
import { signedOut } from './sessionSlice';

const RECENT_LIMIT = 50;

export interface ChatQueueState {
  /** Written on this device and not yet acknowledged, oldest first. */
  unsent: QueuedMessage[];
  /** Acknowledged, and shown with a tick until the server's copy takes their place. */
  acknowledged: QueuedMessage[];
  /** Heard on the socket, so that a thread shows them without waiting for its refetch. */
  heard: Message[];
}

const initialState: ChatQueueState = {
  unsent: [],
  acknowledged: [],
  heard: [],
};

function find(
  state: ChatQueueState,
  clientId: Uuid,
): QueuedMessage | undefined {
  return state.unsent.find(({ client_id }) => client_id === clientId);
}

function takeOut(
  state: ChatQueueState,
  clientId: Uuid,
): QueuedMessage | undefined {
  const message = find(state, clientId);
  if (message) state.unsent.splice(state.unsent.indexOf(message), 1);
  return message;
}

function remember<Item>(recent: Item[], item: Item): void {
  if (recent.push(item) > RECENT_LIMIT) recent.shift();
}

function refuse(
  state: ChatQueueState,
  { payload }: PayloadAction<{ client_id: Uuid; message: string }>,
): void {
  const message = find(state, payload.client_id);
  if (message) message.refusal = payload.message;
}

export const chatQueueSlice = createSlice({
  name: 'chatQueue',
  initialState,
  reducers: {
    messageQueued(state, { payload }: PayloadAction<QueuedMessage>) {
      state.unsent.push(payload);
    },
    photoUploaded(
      state,
      { payload }: PayloadAction<{ client_id: Uuid; url: string }>,
    ) {
      const message = find(state, payload.client_id);
      if (message) message.photo_url ??= payload.url;
    },
    photoRefused: refuse,
    messageRetried(state, { payload }: PayloadAction<Uuid>) {
      const message = takeOut(state, payload);
      if (!message) return;
      // Its photo is uploaded afresh, in case that was what the server refused.
      const { refusal, photo_url, ...again } = message;
      state.unsent.push(again);
    },
    messageDiscarded(state, { payload }: PayloadAction<Uuid>) {
      takeOut(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frame('ack'), (state, { payload }) => {
        const message = takeOut(state, payload.client_id);
        if (message) remember(state.acknowledged, message);
      })
      .addCase(frame('message.refused'), refuse)
      .addCase(frame('message.created'), (state, { payload }) =>
        remember(state.heard, payload),
      )
      .addCase(signedOut, (state) => {
        state.acknowledged = [];
        state.heard = [];
      }),
  selectors: { selectUnsent: (state) => state.unsent },
});

export const {
  messageQueued,
  photoUploaded,
  photoRefused,
  messageRetried,
  messageDiscarded,
} = chatQueueSlice.actions;
export const { selectUnsent } = chatQueueSlice.selectors;
