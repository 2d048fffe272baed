import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';
import { getLocales } from 'react-native-localize';

import { findLanguage, LOCALES, type Language } from '@locales/registry';

export function resolveLanguage(preference: Language | 'system'): Language {
  if (preference !== 'system') return preference;
  const [language = 'en'] = getLocales().flatMap(locale => findLanguage(locale.languageCode) ?? []);
  return language;
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: LOCALES[language].messages } },
    initAsync: false,
    // Text components do not interpret markup, so escaping would show entities in team names.
    interpolation: { escapeValue: false },
  });
  return translator;
}
