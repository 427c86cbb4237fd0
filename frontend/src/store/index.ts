import { createAppStore } from './createStore';

export const { store, persistor, restored } = createAppStore();
export type { AppDispatch, AppThunk, RootState } from './types';
