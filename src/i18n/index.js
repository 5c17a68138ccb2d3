import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferences } from '../stores/preferences';
import * as en from './en';
import * as ko from './ko';

export const resources = { ko: { ...ko }, en: { ...en } };
const NAMESPACES = Object.keys(resources.ko);

function resolveLanguage({ language }) {
  return language ?? (getLocales()[0].languageCode === 'ko' ? 'ko' : 'en');
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: resolveLanguage(usePreferences.getState()),
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackLng: false,
  interpolation: { escapeValue: false },
});

usePreferences.subscribe((preferences) => {
  const language = resolveLanguage(preferences);
  if (language !== i18n.language) i18n.changeLanguage(language);
});

/** Returns the text for `error.code` from the `errors` block of any namespace. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error?.code}`, 'errors.unknown'], { ns: NAMESPACES });
}
