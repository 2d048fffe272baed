import { getMessages } from './messages';
import { createTranslator } from './translator';

const PLURAL_SUFFIX = /_(zero|one|two|few|many)$/;

function listMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listMessages(child, `${path}.${key}`));
}

/** Maps each key to its placeholders. Plural forms differ by language, so only `_other` is compared. */
function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(getMessages(language))
      .filter(([key]) => !PLURAL_SUFFIX.test(key))
      .map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

it.each(['fr', 'es'])('has every English key with the same placeholders in %s', language => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it.each(['en', 'fr', 'es'])('has a singular for every plural in %s', language => {
  const keys = listMessages(getMessages(language)).map(([key]) => key);
  const singularKeys = keys
    .filter(key => /(?<!_ordinal)_other$/.test(key))
    .map(key => key.replace(/other$/, 'one'));

  expect(keys).toEqual(expect.arrayContaining(singularKeys));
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
