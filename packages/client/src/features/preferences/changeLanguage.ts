import {loadLanguage, type Language} from '../../locales';
import type {AppThunk} from '../../store';
import {languageChanged} from './preferencesSlice';

/** Rejects, and keeps the current language, if the translations cannot be loaded. */
export function changeLanguage(language: Language): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {i18n, loadTranslations}) => {
    await loadLanguage(i18n, language, loadTranslations);
    dispatch(languageChanged(language));
  };
}
