import {createInstance, type i18n as I18n} from 'i18next';
import type en from './en';
import {DEFAULT_LANGUAGE, type Language} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** A language's translations by namespace. */
export type Translations = Record<string, object>;

export type TranslationLoader = (
  language: Exclude<Language, typeof DEFAULT_LANGUAGE>,
) => Promise<Translations>;

const importTranslations: TranslationLoader = async language =>
  (await (language === 'hi' ? import('./hi') : import('./ta'))).default;

/** Hermes has no Intl.PluralRules; i18next then uses _one for 1 and _other otherwise, which suits all three languages. */
export function createI18n(defaultTranslations: Translations): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    ns: Object.keys(defaultTranslations),
    resources: {[DEFAULT_LANGUAGE]: defaultTranslations},
    initAsync: false,
    // React escapes text when it renders.
    interpolation: {escapeValue: false},
  });
  return i18n;
}

export async function loadLanguage(
  i18n: I18n,
  language: Language,
  loadTranslations: TranslationLoader = importTranslations,
): Promise<void> {
  if (
    language !== DEFAULT_LANGUAGE &&
    !i18n.hasResourceBundle(language, 'common')
  ) {
    const translations = await loadTranslations(language);
    for (const [namespace, resources] of Object.entries(translations)) {
      i18n.addResourceBundle(language, namespace, resources);
    }
  }
  await i18n.changeLanguage(language);
}
