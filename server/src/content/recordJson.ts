import { randomUUID } from 'node:crypto';

/** Stands for a stored record in JSON text. It is random, so no outside text can equal it. */
const PLACEHOLDER = randomUUID();

const jsonByRecord = new WeakMap<object, Buffer>();

/** For a record that many responses hold. It must not change afterwards. */
export function storeRecordJson(record: object): void {
  jsonByRecord.set(record, Buffer.from(JSON.stringify(record)));
}

/** Returns the bytes of `JSON.stringify(value)`, but copies those of each stored record instead of encoding it. */
export function encodeWithRecords(value: object): Buffer {
  const records: Buffer[] = [];
  const text = JSON.stringify(value, (_key, part) => {
    const json = jsonByRecord.get(part);
    if (!json) return part;
    records.push(json);
    return PLACEHOLDER;
  });
  const fragments = text.split(`"${PLACEHOLDER}"`).map(fragment => Buffer.from(fragment));
  return Buffer.concat(
    fragments.flatMap((fragment, index) => [fragment, ...records.slice(index, index + 1)]),
  );
}
