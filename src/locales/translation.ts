import type { englishLocale } from './en';

type EnglishMessages = typeof englishLocale.messages;

/** Plural forms other than `_other` differ by language, so a test checks them against CLDR's rules. */
type PluralKey = `${string}_${'zero' | 'one' | 'two' | 'few' | 'many'}`;

type Translated<Messages> = {
  [Key in Exclude<keyof Messages, PluralKey>]: Messages[Key] extends string
    ? string
    : Translated<Messages[Key]>;
} & Record<PluralKey, string>;

/** One feature's text in another language: exactly the keys that English has. */
export type Translation<Feature extends keyof EnglishMessages> = Translated<EnglishMessages[Feature]>;

export interface Locale {
  /** The language's name in that language, so that it can be found from any other. */
  name: string;
  dateLocale: typeof englishLocale.dateLocale;
  /** By ISO 3166 code. Hermes has no Intl.DisplayNames. */
  countryNames: Record<string, string | string[]>;
  messages: { [Feature in keyof EnglishMessages]: Translation<Feature> };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishMessages };
  }
}
