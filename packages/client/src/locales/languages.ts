export const LANGUAGES = ['en', 'hi', 'ta'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE = 'en';

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  ta: 'தமிழ்',
};

/** Returns the supported language of a BCP 47 tag such as hi-IN, else the default. */
export function matchLanguage(languageTag = ''): Language {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
  return (
    LANGUAGES.find(language => language === primarySubtag) ?? DEFAULT_LANGUAGE
  );
}
