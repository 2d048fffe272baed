import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeWithRecords, storeRecordJson } from '../../src/content/recordJson.js';

it('gives the text of JSON.stringify for any mix of stored records and other values', () => {
  const value = fc.jsonValue({ stringUnit: 'binary' });
  fc.assert(
    fc.property(fc.array(fc.record({ record: fc.record({ value }), value })), items => {
      items.forEach(item => storeRecordJson(item.record));

      expect(encodeWithRecords(items).toString()).toBe(JSON.stringify(items));
    }),
    { seed: 1 },
  );
});

it('reuses the bytes of a stored record', () => {
  const record = { score: 1 };
  storeRecordJson(record);

  record.score = 2;

  expect(encodeWithRecords({ items: [record] }).toString()).toBe('{"items":[{"score":1}]}');
});
