import { SECOND_MS } from '@nabura/domain/time';
import { createTransport } from 'nodemailer';

import type { Config } from '../config';
import { ApiError } from '../errors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
}

export interface Mailer {
  /** Throws `service_unavailable` when the SMTP server does not accept the mail. */
  sendMail: (mail: Mail) => Promise<void>;
}

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from: config.mailFrom });
      } catch (error) {
        // The original message can quote the recipient, which must not reach the log.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        const cause = [code, responseCode].filter(Boolean).join(' ');
        throw new ApiError('service_unavailable', `SMTP delivery failed: ${cause}`);
      }
    },
  };
}
