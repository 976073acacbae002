import {selectLanguage} from '../features/preferences';
import {completeLogout, verifyDevice} from '../features/session';
import {loadLanguage} from '../locales';
import {redactError} from '../services';
import {selectBootStatus, type AppThunk} from '../store';
import {bootStatusChanged} from '../store/bootSlice';

/** Loads the stored state and its language, and sets the boot status. It never rejects. */
export function loadState(isWriter: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const {crashReporter, i18n, loadTranslations, persistence} = context;
    try {
      await persistence.load(isWriter);
      await dispatch(verifyDevice());
    } catch (error) {
      if (selectBootStatus(getState()) !== 'storageError') {
        crashReporter.recordError(redactError('Loading state', error));
      }
      dispatch(bootStatusChanged('storageError'));
      return;
    }
    // If the translations cannot be fetched, the app still opens in English.
    await loadLanguage(
      i18n,
      selectLanguage(getState()),
      loadTranslations,
    ).catch(error => crashReporter.recordError(error));
    dispatch(bootStatusChanged('ready'));
    void dispatch(completeLogout());
  };
}
