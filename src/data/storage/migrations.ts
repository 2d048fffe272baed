/** Converts the state stored under `key` to the next format version. Returns `state` for a key that it does not change. */
type Migration = (key: string, state: unknown) => unknown;

/** The migration at index n converts version n + 1. Appending one raises the format version. */
export const MIGRATIONS: Migration[] = [];
