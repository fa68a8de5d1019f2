// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { mapValues } from 'es-toolkit/object';
import { createInstance, type i18n } from 'i18next';

import type { en } from './en';
import { LANGUAGES } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns a ready instance. Interpolated values are not escaped; HTML builders escape the result. */
export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: mapValues(LANGUAGES, (translation) => ({ translation })),
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
