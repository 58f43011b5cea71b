import {createInstance, type i18n} from 'i18next';
import * as en from './en';
import * as ko from './ko';
import type {Language} from './languages';
import * as tr from './tr';
import * as vi from './vi';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      ko: {translation: ko},
      tr: {translation: tr},
      vi: {translation: vi},
    },
    initAsync: false,
    // With one namespace, a key need not be searched for a prefix.
    nsSeparator: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: {escapeValue: false},
  });
  return instance;
}
