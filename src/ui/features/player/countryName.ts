import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';

// Hermes has no Intl.DisplayNames, and the package's entry point bundles every language.
const NAMES_BY_LANGUAGE: Record<string, Record<string, string | string[]>> = {
  en: en.countries,
  fr: fr.countries,
  es: es.countries,
};

const FORMAL_NAME_PATTERN = /Republic|Federation| of /;

/** Prefers the common name ("China") to the formal one. An unknown `countryCode` is returned as it is. */
export function getCountryName(countryCode: string, language: string): string {
  const names = [NAMES_BY_LANGUAGE[language]?.[countryCode] ?? []].flat();
  return names.find(name => !FORMAL_NAME_PATTERN.test(name)) ?? names[0] ?? countryCode;
}
