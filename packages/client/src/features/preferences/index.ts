export * from './changeLanguage';
export {
  selectLanguage,
  selectThemePreference,
  THEME_PREFERENCES,
  themeChanged,
  type ThemePreference,
} from './preferencesSlice';
