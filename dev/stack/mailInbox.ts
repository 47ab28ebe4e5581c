import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './ports';

export interface Mail {
  id: string;
  recipient: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. A mail is listed before its sender gets the acknowledgement. */
  mails: Mail[];
  stop: () => Promise<void>;
}

export async function startMailInbox(): Promise<MailInbox> {
  const mails: Mail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, acknowledge) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipient = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        const receivedAt = new Date().toISOString();
        mails.unshift({ id: crypto.randomUUID(), recipient, subject, text, receivedAt });
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', error => console.error(`Mail inbox: ${error.message}`));

  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
