import type { Task } from 'graphile-worker';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import {
  assignLinkToken,
  clearLinkToken,
  deleteMagicLink,
  listUnsentLinkIds,
  markLinkSent,
} from '../magicLinkQueries.js';
import { generateToken, hashToken } from '../tokens.js';
import { findUserByEmail } from '../users.js';
import type { Queryable } from '../../db/pool.js';
import type { Dependencies } from '../../dependencies.js';
import {
  renderSignInMail,
  renderSignUpMail,
  renderUnknownAddressMail,
  type RenderedMail,
} from './messages.js';

export const MAGIC_LINK_TASK = 'send_magic_link';

const SMTP_TIMEOUT_MS = 15_000;

const payloadSchema = z.object({ linkId: z.uuid() });
const smtpErrorSchema = z.object({
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
});

/** The payload holds only the link's id, so the job queue stores no address and no token. */
export async function enqueueMagicLinkMail(db: Queryable, linkId: string): Promise<void> {
  await db.query('select graphile_worker.add_job($1, $2, job_key => $3)', [
    MAGIC_LINK_TASK,
    { linkId },
    `${MAGIC_LINK_TASK}:${linkId}`,
  ]);
}

/** The queue's own backoff grows to hours, and it keeps the job of a killed process locked for four. */
export async function requeueUnsentMail(db: Queryable, now: Date): Promise<void> {
  for (const linkId of await listUnsentLinkIds(db, now)) await enqueueMagicLinkMail(db, linkId);
}

export function createMagicLinkTask({ config, pool, clock, logger }: Dependencies): Task {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  /** Returns false when the recipient is refused permanently, and throws when a retry can succeed. */
  async function sendMail(address: string, mail: RenderedMail): Promise<boolean> {
    try {
      await transport.sendMail({
        ...mail,
        from: config.mailFrom,
        to: { name: '', address },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
      return true;
    } catch (error) {
      logger.warn({ err: error }, 'SMTP delivery failed');
      const { code = 'unknown', command, responseCode = 0 } = smtpErrorSchema.parse(error);
      if (command === 'RCPT TO' && responseCode >= 500) return false;
      // The queue stores this message, and the SMTP reply can quote the address.
      throw new Error(`SMTP delivery failed with code ${code}`, { cause: error });
    }
  }

  return async payload => {
    const { linkId } = payloadSchema.parse(payload);
    const token = generateToken();
    const tokenHash = hashToken(token);
    const link = await assignLinkToken(pool, linkId, tokenHash, clock.now());
    if (!link) return;

    const hasAccount = (await findUserByEmail(pool, link.email)) !== undefined;
    const hasLink = hasAccount || link.intent === 'sign-up';
    // A fragment is never sent to a server, so no proxy log holds the token.
    const url = `${config.publicUrl}/auth/magic#token=${token}`;
    const renderLinkMail = hasAccount ? renderSignInMail : renderSignUpMail;
    const mail = hasLink ? renderLinkMail(url) : renderUnknownAddressMail();

    const isAccepted = await sendMail(link.email, mail).catch(async (error: unknown) => {
      await clearLinkToken(pool, tokenHash);
      throw error;
    });
    await (isAccepted && hasLink ? markLinkSent(pool, linkId) : deleteMagicLink(pool, linkId));
  };
}
