import { englishText } from './en.js';
import { spanishText } from './es.js';
import { frenchText } from './fr.js';

/** The text of the mails and pages, by ISO 639-1 code. */
export const LOCALES = { en: englishText, fr: frenchText, es: spanishText };

export type Language = keyof typeof LOCALES;

export const LANGUAGES = Object.keys(LOCALES) as Language[];

/** The first supported language in `languageTags`, such as `fr-CA` or an Accept-Language header; else English. */
export function selectLanguage(languageTags = ''): Language {
  const codes = languageTags.split(',').map(tag => tag.trim().toLowerCase().split(/[-;]/)[0]);
  return codes.flatMap(code => LANGUAGES.filter(language => language === code))[0] ?? 'en';
}
