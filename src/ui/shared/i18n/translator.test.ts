import { LANGUAGES, LOCALES } from '@locales/registry';

import { createTranslator } from './translator';

const PLURAL_SUFFIX = /_(zero|one|two|few|many)$/;

function listMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listMessages(child, `${path}.${key}`));
}

/** Maps each key to its placeholders. Plural forms differ by language, so only `_other` is compared. */
function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(LOCALES[language].messages)
      .filter(([key]) => !PLURAL_SUFFIX.test(key))
      .map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

function listPluralForms(language, key) {
  const rules = new Intl.PluralRules(language, { type: key.includes('_ordinal_') ? 'ordinal' : 'cardinal' });
  return [...new Set(Array.from({ length: 1_000 }, (_, count) => rules.select(count)))];
}

it.each(LANGUAGES.filter(language => language !== 'en'))(
  'has every English key with the same placeholders in %s',
  language => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);

it.each(LANGUAGES)('has every plural form that a count below 1,000 selects in %s', language => {
  const keys = listMessages(LOCALES[language].messages).map(([key]) => key);
  const expectedKeys = keys
    .filter(key => key.endsWith('_other'))
    .flatMap(key => listPluralForms(language, key).map(form => key.replace(/other$/, form)));

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});

it.each([
  ['en', 1, '1st'],
  ['en', 2, '2nd'],
  ['en', 3, '3rd'],
  ['en', 11, '11th'],
  ['fr', 1, '1er'],
  ['fr', 2, '2e'],
  ['es', 1, '1.º'],
])('writes a rank in %s: %d is %s', (language, count, expected) => {
  expect(createTranslator(language).t('common.rank', { count, ordinal: true })).toBe(expected);
});

it('keeps outside text literal in a message', () => {
  const text = createTranslator('en').t('common.match.versus', {
    teamA: "Anyone's <Legend>",
    teamB: '$t(common.back)',
  });

  expect(text).toBe("Anyone's <Legend> vs $t(common.back)");
});
