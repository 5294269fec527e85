import { parseSignInFragment } from '@cuelight/domain/signIn';
import * as z from 'zod';
import { PROJECT_ID } from '../../dev/stack/addresses';
import { waitUntil } from '../../dev/waitUntil';
import { testStack } from './testStack';

const inboxSchema = z.array(
  z.object({
    subject: z.string(),
    text: z.string(),
    html: z.string(),
    envelope: z.object({ to: z.array(z.object({ address: z.string() })) }),
  }),
);

const authMailSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), requestType: z.string(), oobCode: z.string() })),
});

async function listMail(recipient: string) {
  const response = await fetch(`${testStack.mailInboxUrl}/email`);
  return inboxSchema
    .parse(await response.json())
    .filter(({ envelope }) => envelope.to.some(({ address }) => address === recipient));
}

/** Waits for the sign-in mail at `mailIndex` among those sent to `recipient`. */
export async function waitForSignInMail(recipient: string, mailIndex = 0) {
  const mail = await waitUntil(async () => (await listMail(recipient))[mailIndex]);
  const url = /^http\S+/m.exec(mail.text)?.[0];
  const link = url && parseSignInFragment(new URL(url).hash);
  if (!link) {
    throw new Error(`The mail to ${recipient} has no sign-in link: ${mail.text}`);
  }
  return { ...mail, url, code: link.code };
}

/** Waits for a mail that Firebase Auth sends itself, and returns its action code. */
export async function waitForAuthActionCode(
  recipient: string,
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET',
): Promise<string> {
  return waitUntil(async () => {
    const response = await fetch(
      `${testStack.authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    return authMailSchema
      .parse(await response.json())
      .oobCodes.find((mail) => mail.email === recipient && mail.requestType === requestType)
      ?.oobCode;
  });
}
