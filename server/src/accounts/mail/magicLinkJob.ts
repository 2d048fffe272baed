import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { BaseDependencies } from '../../baseDependencies.js';
import { computeRetryDelayMs } from '../../jobs/backoff.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time.js';
import { deleteMagicLink } from '../magicLinkQueries.js';
import { generateToken, computeSha256 } from '../tokens.js';
import { findUserByEmail } from '../users.js';
import { claimNextMail, markLinkSent, postponeMail } from './mailQueries.js';
import {
  renderSignInMail,
  renderSignUpMail,
  renderUnknownAddressMail,
  type RenderedMail,
} from './messages.js';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const MAIL_BACKOFF = { firstDelayMs: 2 * SECOND_MS, maxDelayMs: 2 * MINUTE_MS };

const refusedRecipientSchema = z.object({ command: z.literal('RCPT TO'), responseCode: z.number().min(500) });

type SendOutcome = 'accepted' | 'refused' | 'deferred';

/** Returns a function that sends one pending mail, and resolves with false when none is due. */
export function createMailSender({ config, pool, clock, logger }: BaseDependencies): () => Promise<boolean> {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMail(address: string, mail: RenderedMail): Promise<SendOutcome> {
    try {
      await transport.sendMail({
        ...mail,
        from: config.mailFrom,
        to: { name: '', address },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
      return 'accepted';
    } catch (error) {
      logger.warn({ err: error }, 'SMTP delivery failed');
      return refusedRecipientSchema.safeParse(error).success ? 'refused' : 'deferred';
    }
  }

  return async function sendNextMail() {
    const token = generateToken();
    const tokenHash = computeSha256(token);
    const pendingMail = await claimNextMail(pool, tokenHash, clock.now());
    if (!pendingMail) return false;

    const { linkId, email, intent, earlierAttemptCount } = pendingMail;
    const hasAccount = (await findUserByEmail(pool, email)) !== undefined;
    const hasLink = hasAccount || intent === 'sign-up';
    // A fragment is never sent to a server, so no proxy log holds the token.
    const url = `${config.publicUrl}/auth/magic#token=${token}`;
    const renderLinkMail = hasAccount ? renderSignInMail : renderSignUpMail;
    const outcome = await sendMail(email, hasLink ? renderLinkMail(url) : renderUnknownAddressMail());

    if (outcome === 'deferred') {
      const retryDelayMs = computeRetryDelayMs(earlierAttemptCount, MAIL_BACKOFF);
      await postponeMail(pool, tokenHash, addMilliseconds(clock.now(), retryDelayMs));
    } else if (outcome === 'accepted' && hasLink) {
      await markLinkSent(pool, linkId);
    } else {
      await deleteMagicLink(pool, linkId);
    }
    return true;
  };
}
