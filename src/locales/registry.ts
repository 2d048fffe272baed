import { englishLocale } from './en';
import { spanishLocale } from './es';
import { frenchLocale } from './fr';
import type { Locale } from './translation';

// By ISO 639-1 code, in the order of the language picker.
const registry = { en: englishLocale, fr: frenchLocale, es: spanishLocale };

export type Language = keyof typeof registry;

export const LOCALES: Record<Language, Locale> = registry;
export const LANGUAGES = Object.keys(registry) as Language[];

export function findLanguage(languageCode: string): Language | undefined {
  return LANGUAGES.find(language => language === languageCode);
}
