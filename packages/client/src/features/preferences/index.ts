export * from './changeLanguage';
export {
  selectLanguage,
  selectThemePreference,
  themeChanged,
  type ThemePreference,
} from './preferencesSlice';
