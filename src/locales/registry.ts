import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import type { Locale } from './translation';

// By ISO 639-1 code, in the order of the language picker.
const registry = { en, fr, es };

export type Language = keyof typeof registry;

export const LOCALES: Record<Language, Locale> = registry;
export const LANGUAGES = Object.keys(registry) as Language[];

export function findLanguage(languageCode: string): Language | undefined {
  return LANGUAGES.find(language => language === languageCode);
}
