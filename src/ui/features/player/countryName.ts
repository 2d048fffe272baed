import { LOCALES, type Language } from '@locales/registry';

const FORMAL_NAME_PATTERN = /Republic|Federation| of /;

/** Prefers the common name ("China") to the formal one. An unknown `countryCode` is returned as it is. */
export function getCountryName(countryCode: string, language: Language): string {
  const names = [LOCALES[language].countryNames[countryCode] ?? []].flat();
  return names.find(name => !FORMAL_NAME_PATTERN.test(name)) ?? names[0] ?? countryCode;
}
