const jsonByRecord = new WeakMap<object, string>();

/** For a record that many responses hold. It must not change afterwards. */
export function storeRecordJson(record: object): void {
  jsonByRecord.set(record, JSON.stringify(record));
}

/** Like `JSON.stringify` for a value that holds only JSON types, but reuses the text of each stored record. */
export function stringifyWithRecords(value: unknown): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(stringifyWithRecords).join()}]`;
  return jsonByRecord.get(value) ?? `{${Object.entries(value).map(stringifyMember).join()}}`;
}

function stringifyMember([name, value]: [string, unknown]): string {
  return `${JSON.stringify(name)}:${stringifyWithRecords(value)}`;
}
