import type {Client} from '@counterfoil/client/app';
import type {Language, Translations} from '@counterfoil/client/locales';

const STARTUP_IMPORTS = {
  hi: () => import('@counterfoil/client/locales/hi/startup'),
  ta: () => import('@counterfoil/client/locales/ta/startup'),
};
const COMPLETE_IMPORTS = {
  en: () => import('@counterfoil/client/locales/en'),
  hi: () => import('@counterfoil/client/locales/hi'),
  ta: () => import('@counterfoil/client/locales/ta'),
};

const requestedLanguages = new Set<Language>(['en']);
let needsAllNamespaces = false;

/** Loads only the sign-in page's namespaces until loadAllNamespaces has been called. */
export async function loadTranslations(
  language: Exclude<Language, 'en'>,
): Promise<Translations> {
  requestedLanguages.add(language);
  const imports = needsAllNamespaces ? COMPLETE_IMPORTS : STARTUP_IMPORTS;
  return (await imports[language]()).default;
}

/** Adds the remaining namespaces of each requested language to i18n. */
export async function loadAllNamespaces(i18n: Client['i18n']): Promise<void> {
  needsAllNamespaces = true;
  await Promise.all(
    [...requestedLanguages].map(async language => {
      const translations = (await COMPLETE_IMPORTS[language]()).default;
      for (const [namespace, resources] of Object.entries(translations)) {
        i18n.addResourceBundle(language, namespace, resources);
      }
    }),
  );
}
