// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { DeviceLocale } from '../platform/deviceLocale';
import { english } from './english';
import { japanese } from './japanese';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createTranslator({ language }: DeviceLocale): i18n {
  const translator = createInstance();
  // With bundled resources and `initAsync: false`, initialisation completes synchronously.
  void translator.init({
    lng: language,
    resources: { en: { translation: english }, ja: { translation: japanese } },
    initAsync: false,
    // The text goes into native views, never into HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}
