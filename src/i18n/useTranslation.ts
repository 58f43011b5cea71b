import type {TFunction} from 'i18next';
import {createContext, useContext} from 'react';

export const TranslationContext = createContext<{t: TFunction} | null>(null);

/** Shares one call of react-i18next's hook, which copies the i18next instance for each caller. */
export function useTranslation(): {t: TFunction} {
  const translation = useContext(TranslationContext);
  if (translation === null) {
    throw new Error('useTranslation requires a TranslationContext provider');
  }
  return translation;
}
