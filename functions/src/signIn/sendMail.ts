import * as z from 'zod';
import { readEnvironment } from '../core/configuration';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export function getMailConfiguration() {
  return readEnvironment({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
  });
}

export async function sendMail(recipient: string, content: MailContent): Promise<void> {
  const { SMTP_URL, MAIL_FROM } = getMailConfiguration();
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  // As a string, the recipient would be parsed as an address list and could name another mailbox.
  await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: recipient }, ...content });
}
