// A backup cannot hold what was revoked after it was made, so the log does.
import { open } from 'node:fs/promises';
import type { Logger } from 'pino';
import { z } from 'zod';
import { computeSha256 } from './tokens.js';
import type { User } from './users.js';

const revocationSchema = z.discriminatedUnion('revoked', [
  z.object({ revoked: z.literal('account'), userId: z.uuid() }),
  z.object({ revoked: z.literal('password'), userId: z.uuid(), fingerprint: z.hex() }),
]);

export type Revocation = z.infer<typeof revocationSchema>;

/** Call it last in the transaction, so that no commit lacks its line. It ignores LOG_LEVEL. */
export function logRevocation(logger: Logger, revocation: Revocation): void {
  logger.child({}, { level: 'info' }).info(revocation, 'Revocation');
  logger.flush();
}

/** The fingerprint omits the hash's random salt, so a guess cannot be tested against it. */
export function logPasswordRevocation(logger: Logger, { id, passwordHash }: User): void {
  if (passwordHash === null) return;
  const fingerprint = computeSha256(passwordHash).toString('hex');
  logRevocation(logger, { revoked: 'password', userId: id, fingerprint });
}

function createFormatError(location: string): Error {
  return new Error(
    `Invalid log file "${location}": expected the server's JSON lines, uncompressed and unprefixed`,
  );
}

function parseRevocation(line: string, location: string): Revocation {
  try {
    return revocationSchema.parse(JSON.parse(line));
  } catch {
    throw createFormatError(location);
  }
}

/** Rejects a file in another format, whose revocations would be missed. */
export async function readRevocations(logPath: string): Promise<Revocation[]> {
  const revocations: Revocation[] = [];
  let lineCount = 0;
  let serverLineCount = 0;
  for await (const line of (await open(logPath)).readLines()) {
    lineCount += 1;
    if (line.startsWith('{"level":')) serverLineCount += 1;
    if (line.includes('"msg":"Revocation"'))
      revocations.push(parseRevocation(line, `${logPath}:${lineCount}`));
  }
  if (lineCount > 0 && serverLineCount === 0) throw createFormatError(logPath);
  return revocations;
}
