import type {TranslationLoader} from '@counterfoil/client/locales';
import hi from '@counterfoil/client/locales/hi';
import ta from '@counterfoil/client/locales/ta';

/** Static imports, because Metro's dev server cannot serve a dynamic import from outside apps/mobile. */
export const loadTranslations: TranslationLoader = async language =>
  ({hi, ta})[language];
