import { useTranslation } from 'react-i18next';

import { findLanguage, type Language } from '@locales/registry';

/** The language on screen. i18next types it as any string. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return findLanguage(i18n.language) ?? 'en';
}
