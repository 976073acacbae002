import type {Client} from '@counterfoil/client/app';
import type {Language, Translations} from '@counterfoil/client/locales';

/** Each set of namespaces contains the previous one. */
const NAMESPACE_SETS = {
  startup: {
    hi: () => import('@counterfoil/client/locales/hi/startup'),
    ta: () => import('@counterfoil/client/locales/ta/startup'),
  },
  sales: {
    en: () => import('@counterfoil/client/locales/en/sales'),
    hi: () => import('@counterfoil/client/locales/hi/sales'),
    ta: () => import('@counterfoil/client/locales/ta/sales'),
  },
  all: {
    en: () => import('@counterfoil/client/locales/en'),
    hi: () => import('@counterfoil/client/locales/hi'),
    ta: () => import('@counterfoil/client/locales/ta'),
  },
};

export type NamespaceSetName = 'sales' | 'all';

const requestedLanguages = new Set<Language>(['en']);
let largestSetName: keyof typeof NAMESPACE_SETS = 'startup';

/** Loads the largest set of namespaces that has been requested. */
export async function loadTranslations(
  language: Exclude<Language, 'en'>,
): Promise<Translations> {
  requestedLanguages.add(language);
  return (await NAMESPACE_SETS[largestSetName][language]()).default;
}

/** Adds the set's missing namespaces of each requested language to i18n. */
export async function loadNamespaces(
  i18n: Client['i18n'],
  setName: NamespaceSetName,
): Promise<void> {
  if (largestSetName !== 'all') {
    largestSetName = setName;
  }
  await Promise.all(
    [...requestedLanguages].map(async language => {
      const translations = (await NAMESPACE_SETS[setName][language]()).default;
      for (const [namespace, resources] of Object.entries(translations)) {
        if (!i18n.hasResourceBundle(language, namespace)) {
          i18n.addResourceBundle(language, namespace, resources);
        }
      }
    }),
  );
}
