import type { Uuid } from '@food-delivery/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { dictionaries, type Language } from '@/locales';
import { signedOut } from './sessionSlice';

export interface PreferencesState {
  language: Language;
  currentStoreId: Uuid | null;
}

function deviceLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) => languageCode ?? '');
  return spoken.find((code): code is Language => code in dictionaries) ?? 'en';
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    language: deviceLanguage(),
    currentStoreId: null,
  }),
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    storeChosen(state, { payload }: PayloadAction<Uuid>) {
      state.currentStoreId = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.currentStoreId = null;
    }),
});

export const { languageChosen, storeChosen } = preferencesSlice.actions;
