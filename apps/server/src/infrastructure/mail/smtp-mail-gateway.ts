import { SECOND_MS } from '@guide/core/time';
import nodemailer from 'nodemailer';
import type { Settings } from '../../settings';
import type { MailGateway } from './mail-gateway';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export function createSmtpMailGateway({ smtpUrl, mailFrom }: Settings): MailGateway {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    // Otherwise `smtp://` sends the password in plain text to a server that offers no STARTTLS.
    requireTLS: new URL(smtpUrl).username !== '',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from: mailFrom, ...message });
    },
  };
}
