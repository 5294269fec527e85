import { expect, type Locator, type Page } from '@playwright/test';
import type { Account } from './presenters';
import type { StartedSession } from './sessions';

// Drives the presenter's web page. Open it with `openWebPage(PRESENTER_PATH, LAPTOP)`.

export const PRESENTER_PATH = '/presenter';

type TabName = 'Polls' | 'Questions' | 'Audience' | 'Slides' | 'Feedback';

export function getPresenterSessionPath({ sessionId }: Pick<StartedSession, 'sessionId'>): string {
  return `${PRESENTER_PATH}#/sessions/${sessionId}`;
}

export async function signInOnWeb(page: Page, { email, password }: Account): Promise<Page> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
  return page;
}

export async function importDeckOnWeb(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import deck' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function dropFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const dataTransfer = await page.evaluateHandle(
    ({ fileName, bytes }) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], fileName));
      return transfer;
    },
    { fileName: name, bytes: [...buffer] },
  );
  await page.getByRole('heading', { name: 'Drop a deck here' }).dispatchEvent('drop', {
    dataTransfer,
  });
}

export function getLibraryRow(page: Page, title: string): Locator {
  return page
    .getByRole('list', { name: 'Library' })
    .getByRole('listitem')
    .filter({ hasText: title });
}

export async function selectPresenterTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** The newest card with the results of the poll that asks `question`. */
export function getResultCard(page: Page, question: string): Locator {
  return page.getByRole('region', { name: question }).first();
}

export async function openPollOnWeb(page: Page, question: string): Promise<void> {
  await page.getByRole('button', { name: `Open poll: ${question}` }).click();
  await expect(page.getByRole('button', { name: 'Close poll' })).toBeVisible();
}

export function getModeratedQuestion(page: Page, text: string): Locator {
  const rows = page.getByRole('list', { name: 'Questions' }).getByRole('listitem');
  return rows.filter({ hasText: text });
}

export async function submitPairingCodeOnWeb(page: Page, pairingCode: string): Promise<void> {
  await page.getByRole('button', { name: 'Projector', exact: true }).click();
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(pairingCode);
  await page.getByRole('button', { name: 'Pair', exact: true }).click();
}

export async function endSessionOnWeb(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^End (session|survey)$/ }).click();
  await page.getByRole('button', { name: 'End now' }).click();
  await expect(page.getByRole('button', { name: 'End now' })).toBeHidden();
}
