export const LANGUAGES = ['en', 'tr', 'ko', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  ko: '한국어',
  vi: 'Tiếng Việt',
};

function isLanguage(code: string): code is Language {
  return (LANGUAGES as readonly string[]).includes(code);
}

/** Returns the first supported language of `preferredCodes`, or English. */
export function findSupportedLanguage(preferredCodes: string[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}
