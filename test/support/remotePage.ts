import { expect, type Locator, type Page } from '@playwright/test';

// Drives the remote in the preview. Open it with `openApp(presenter, { route: getRemoteRoute(talk) })`.

/** Resolves once the remote has the server's data. */
export async function waitForRemote(page: Page): Promise<Page> {
  await expect(
    page.getByRole('group', { name: /^[\d,]+ (person|people) connected$/ }),
  ).toBeVisible();
  return page;
}

export async function readJoinCode(page: Page): Promise<string> {
  const text = await page.getByRole('button', { name: 'Join code' }).innerText();
  return text.replace(/[^A-Z0-9]/g, '');
}

export async function selectRemoteTab(page: Page, name: 'Polls' | 'Questions' | 'Audience') {
  await page.getByRole('tab', { name }).click();
}

export async function pressNextSlide(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Next slide' }).click();
}

export async function swipeToNextSlide(page: Page): Promise<void> {
  const box = await page.getByTestId('current-slide').boundingBox();
  if (!box) {
    throw new Error('The current slide is not visible');
  }
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width * 0.8, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.2, y, { steps: 5 });
  await page.mouse.up();
}

/** Opens the poll from the slide's offer or from the list, and waits until it is open. */
export async function openPollOnRemote(page: Page, question: string): Promise<void> {
  const openButton = page.getByRole('button', { name: `Open poll: ${question}` });
  const collapsedRow = page.getByRole('button', { expanded: false }).filter({ hasText: question });
  // The row of the current slide's poll turns into the offer once the runs have loaded.
  await expect(async () => {
    if (await collapsedRow.isVisible()) {
      await collapsedRow.click({ timeout: 2_000 });
    }
    await openButton.click({ timeout: 2_000 });
  }).toPass({ timeout: 30_000 });
  await expect(page.getByRole('heading', { name: question })).toBeVisible();
}

/** Its text includes the figures, such as `2 (100%)`. */
export function getRemoteResultBar(page: Page, optionLabel: string): Locator {
  return page.getByRole('group', { name: optionLabel });
}

export function getRemoteQuestion(page: Page, text: string): Locator {
  return page.getByTestId('question').filter({ hasText: text });
}

export async function chooseRemoteMenuAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Session menu' }).click();
  const menuTitle = page.getByRole('heading', { name: 'Session menu' });
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(menuTitle).toBeHidden();
}

export async function pairProjectorOnRemote(page: Page, pairingCode: string): Promise<void> {
  await chooseRemoteMenuAction(page, 'Pair a projector');
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(pairingCode);
  await page.getByRole('button', { name: 'Pair', exact: true }).click();
  await expect(page.getByText('Projector paired')).toBeVisible();
}

export async function endSessionOnRemote(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^End (session|survey)$/ }).click();
  await page.getByRole('button', { name: 'End now' }).click();
  await expect(page.getByRole('button', { name: 'End now' })).toBeHidden();
}
