import { isPlainObject } from 'es-toolkit';

const jsonByRecord = new WeakMap<object, string>();

/** For a record that many responses hold. It must not change afterwards. */
export function storeRecordJson(record: object): void {
  jsonByRecord.set(record, JSON.stringify(record));
}

/** Returns what `JSON.stringify` does, but reuses the text of each stored record. */
export function stringifyWithRecords(value: unknown): string {
  if (Array.isArray(value)) return `[${value.map(item => stringifyWithRecords(item ?? null)).join()}]`;
  if (!isPlainObject(value)) return JSON.stringify(value);
  return jsonByRecord.get(value) ?? stringifyMembers(value);
}

function stringifyMembers(object: object): string {
  const members = Object.entries(object)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${JSON.stringify(name)}:${stringifyWithRecords(value)}`);
  return `{${members.join()}}`;
}
