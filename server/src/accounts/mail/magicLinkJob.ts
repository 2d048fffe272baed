import type { BaseDependencies } from '../../baseDependencies.js';
import { computeRetryDelayMs } from '../../jobs/backoff.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time.js';
import { deleteMagicLink } from '../magicLinkQueries.js';
import { computeSha256, generateToken } from '../tokens.js';
import { findUserByEmail } from '../users.js';
import { claimNextMail, markLinkSent, postponeMail } from './mailQueries.js';
import { renderLinkMail, renderUnknownAddressMail } from './messages.js';
import { createSmtpSender } from './smtpSender.js';

const MAIL_BACKOFF = { firstDelayMs: 2 * SECOND_MS, maxDelayMs: 2 * MINUTE_MS };

/** Returns a function that sends one pending mail, and resolves with false when none is due. */
export function createMailSender(dependencies: BaseDependencies): () => Promise<boolean> {
  const { config, pool, clock } = dependencies;
  const sendMail = createSmtpSender(dependencies);

  return async function sendNextMail() {
    const token = generateToken();
    const tokenHash = computeSha256(token);
    const pendingMail = await claimNextMail(pool, tokenHash, clock.now());
    if (!pendingMail) return false;

    const { linkId, email, intent, language, isBatch, earlierAttemptCount } = pendingMail;
    const user = await findUserByEmail(pool, email);
    const hasLink = user !== undefined || intent === 'sign-up';
    if (isBatch && !hasLink) {
      await deleteMagicLink(pool, linkId);
      return true;
    }

    // A fragment is never sent to a server, so no proxy log holds the token.
    const url = `${config.publicUrl}/auth/magic#token=${token}`;
    const mail = hasLink
      ? renderLinkMail({ language, intent, user, url })
      : renderUnknownAddressMail(language);
    const outcome = await sendMail(email, mail);

    if (outcome === 'relay-failed' || outcome === 'mailbox-deferred') {
      const nextAttemptAt = addMilliseconds(
        clock.now(),
        computeRetryDelayMs(earlierAttemptCount, MAIL_BACKOFF),
      );
      await postponeMail(pool, tokenHash, { nextAttemptAt, hasRelayFailed: outcome === 'relay-failed' });
    } else if (outcome === 'accepted' && hasLink) {
      await markLinkSent(pool, linkId);
    } else {
      await deleteMagicLink(pool, linkId);
    }
    return true;
  };
}
