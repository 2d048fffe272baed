import fc from 'fast-check';
import { expect, it } from 'vitest';
import { storeRecordJson, stringifyWithRecords } from '../../src/content/recordJson.js';

it('gives the text of JSON.stringify for any JSON value', () => {
  fc.assert(
    fc.property(fc.jsonValue({ stringUnit: 'binary' }), value => {
      expect(stringifyWithRecords(value)).toBe(JSON.stringify(value));
    }),
    { seed: 1 },
  );
});

it.each([
  ['an undefined member', { round: undefined }],
  ['an undefined item', [undefined]],
  ['a date', { startTime: new Date(0) }],
])('gives the text of JSON.stringify for %s', (_description, value) => {
  expect(stringifyWithRecords(value)).toBe(JSON.stringify(value));
});

it('reuses the text of a stored record', () => {
  const record = { score: 1 };
  storeRecordJson(record);

  record.score = 2;

  expect(stringifyWithRecords({ items: [record] })).toBe('{"items":[{"score":1}]}');
});
