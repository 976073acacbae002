import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_LANGUAGE, type Language} from '../../locales';

export type ThemePreference = 'dark' | 'light' | 'system';

export interface PreferencesState {
  language: Language;
  theme: ThemePreference;
}

const initialState: PreferencesState = {
  language: DEFAULT_LANGUAGE,
  theme: 'dark',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesLoaded: (_state, {payload}: PayloadAction<PreferencesState>) =>
      payload,
    languageChanged(state, {payload}: PayloadAction<Language>) {
      state.language = payload;
    },
    themeChanged(state, {payload}: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectThemePreference: state => state.theme,
  },
});

export const {preferencesLoaded, languageChanged, themeChanged} =
  preferencesSlice.actions;
export const {selectLanguage, selectThemePreference} =
  preferencesSlice.selectors;
