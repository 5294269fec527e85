import path from 'node:path';
import { mkdir } from 'node:fs/promises';
import type { LocalStack } from './localStack';
import { isPortInUse } from './ports';
import type { Supervisor } from './Supervisor';

/** Starts MailDev, which accepts the functions' mail and shows it at `stack.mailInboxUrl`. */
export async function startMailInbox(stack: LocalStack, supervisor: Supervisor): Promise<void> {
  const mailDirectory = path.join(stack.dataDirectory, 'mail');
  await mkdir(mailDirectory, { recursive: true });
  const inbox = supervisor.startProcess(stack, {
    name: 'mail-inbox',
    command: process.execPath,
    args: [require.resolve('maildev/bin/maildev')],
    environment: {
      MAILDEV_IP: stack.host,
      MAILDEV_SMTP_PORT: String(stack.ports.smtp),
      MAILDEV_WEB_PORT: String(stack.ports.mailInbox),
      MAILDEV_MAIL_DIRECTORY: mailDirectory,
    },
  });
  await inbox.waitUntilReady(() => isPortInUse(stack.host, stack.ports.mailInbox));
}
