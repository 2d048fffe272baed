import { hash } from 'node:crypto';

const storedFingerprints = new WeakMap<object, string>();

/** A hash of `value`, which is equal in every process. It does not read the parts whose fingerprint is stored. */
export function computeFingerprint(value: unknown): string {
  const text = JSON.stringify(value, (_key, part) => storedFingerprints.get(part) ?? part);
  return hash('sha1', text, 'base64url');
}

/** For a record that many responses hold. It must not change afterwards. */
export function storeFingerprint(record: object): void {
  storedFingerprints.set(record, computeFingerprint(record));
}
