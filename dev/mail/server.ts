import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../feed/state';

export interface MailServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It accepts every message and relays none. */
export async function startMailServer(onMail: (mail: Mail) => void): Promise<MailServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        onMail({
          to: session.envelope.rcptTo.map(recipient => recipient.address).join(', '),
          subject,
          text,
          html: html || '',
          links: text.match(/https?:\/\/\S+/g) ?? [],
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP test server: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, stop: () => new Promise(resolve => smtpServer.close(resolve)) };
}
