// Hermes has no Intl.PluralRules. The polyfill must load before i18next.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ru } from './ru';

export type Language = 'en' | 'ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function getDeviceLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ru') ? 'ru' : 'en';
}

export function setLanguage(setting: Language | 'system'): void {
  const language = setting === 'system' ? getDeviceLanguage() : setting;
  if (language !== i18next.language) {
    void i18next.changeLanguage(language);
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ru: { translation: ru } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text. Users' text must not be read as interpolation or nesting.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
