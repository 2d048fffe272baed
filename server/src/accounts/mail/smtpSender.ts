import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { BaseDependencies } from '../../baseDependencies.js';
import { SECOND_MS } from '../../time.js';
import type { RenderedMail } from './messages.js';

/** Only `mailbox-refused` is final. `relay-failed` covers everything that the operator can correct. */
export type SendOutcome = 'accepted' | 'mailbox-refused' | 'mailbox-deferred' | 'relay-failed';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

/** Captures the subject and detail of an RFC 3463 status: `1.1` in `550 5.1.1 User unknown`. */
const ENHANCED_STATUS = /^\d{3}[ -][45]\.(\d+\.\d+)/;
const MAILBOX_STATUSES = ['1.1', '1.2', '1.3', '1.6', '1.10', '2.0', '2.1', '2.2', '6.7'];
const MAILBOX_REPLY_CODES = [450, 501, 550, 551, 552, 553];
const RELAY_PROBLEM = /relay|auth|sender/i;

const recipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number(),
  response: z.string(),
});

/** Relays also report a missing login, a refused sender or a quota in their reply to the recipient. */
function classifyFailure(error: unknown, address: string): SendOutcome {
  const reply = recipientErrorSchema.safeParse(error).data;
  if (!reply) return 'relay-failed';

  const status = ENHANCED_STATUS.exec(reply.response)?.[1];
  const concernsMailbox = status
    ? MAILBOX_STATUSES.includes(status)
    : MAILBOX_REPLY_CODES.includes(reply.responseCode) &&
      !RELAY_PROBLEM.test(reply.response.replaceAll(address, ''));
  if (!concernsMailbox) return 'relay-failed';
  return reply.responseCode >= 500 ? 'mailbox-refused' : 'mailbox-deferred';
}

export function createSmtpSender({
  config,
  logger,
}: BaseDependencies): (address: string, mail: RenderedMail) => Promise<SendOutcome> {
  const { username, searchParams } = new URL(config.smtpUrl);
  const transport = createTransport({
    url: config.smtpUrl,
    // Without it, the password is sent unencrypted to a server that does not offer STARTTLS.
    requireTLS: username !== '' && searchParams.get('requireTLS') !== 'false',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async function sendMail(address, mail) {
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
      return classifyFailure(error, address);
    }
  };
}
