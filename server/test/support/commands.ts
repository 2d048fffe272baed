import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a file of src/commands/ as its npm script does. */
export function runCommand(name: string, databaseUrl: string, ...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/commands/${name}.ts`, ...commandArguments],
    { env: { DATABASE_URL: databaseUrl } },
  );
}
