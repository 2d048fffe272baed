import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';

interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

/** A real SMTP server on loopback. `state` makes it drop connections or refuse recipients. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const mails: ReceivedMail[] = [];
  const state: { isDown: boolean; recipientReply?: string; onMail?: () => void } = { isDown: false };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      if (!state.recipientReply) return callback();
      const error = new Error(`${state.recipientReply.slice(4)} <${address}>`);
      callback(Object.assign(error, { responseCode: parseInt(state.recipientReply) }));
    },
    async onData(stream, session, callback) {
      const { subject = '', text = '', html } = await simpleParser(stream);
      mails.push({
        recipients: session.envelope.rcptTo.map(to => to.address),
        subject,
        text,
        html: html || '',
      });
      state.onMail?.();
      callback();
    },
    ...options,
  });
  server.on('error', () => {});
  server.server.prependListener('connection', socket => state.isDown && socket.destroy());
  server.listen(0, '127.0.0.1');
  await once(server.server, 'listening');
  onTestFinished(() => new Promise<void>(resolve => server.close(resolve)));

  let readCount = 0;
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mails,
    state,
    async waitForMail() {
      await expect.poll(() => mails.length).toBeGreaterThan(readCount);
      return mails[readCount++];
    },
  };
}
