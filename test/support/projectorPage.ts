import { pairProjectorOperation } from '@cuelight/domain/operations/projector';
import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import type { Presenter } from './presenters';
import type { StartedSession } from './sessions';

// Drives the projector page. Open it with `openWebPage('/projector', PROJECTOR_SCREEN)`.

export const PROJECTOR_SCREEN: BrowserContextOptions = { viewport: { width: 1280, height: 720 } };

export function getPairingCode(page: Page): Locator {
  return page.getByRole('status', { name: 'Pairing code' });
}

export async function readPairingCode(page: Page): Promise<string> {
  await expect(getPairingCode(page)).toHaveText(/^\w{3} \w{3}$/);
  return getPairingCode(page).innerText();
}

/** The QR panel or the line under a slide. Its text includes the formatted join code. */
export function getJoinInstructions(page: Page): Locator {
  return page.getByRole('complementary', { name: 'How to join' });
}

/** Pairs through the server, as the remote would, and waits until the page shows the session. */
export async function pairProjector(
  page: Page,
  { presenter, sessionId }: StartedSession & { presenter: Presenter },
): Promise<Page> {
  const pairingCode = await readPairingCode(page);
  await presenter.call(pairProjectorOperation, { sessionId, pairingCode });
  await expect(getJoinInstructions(page)).toBeVisible();
  return page;
}

export function getPinnedQuestion(page: Page): Locator {
  return page.getByRole('region', { name: 'Question from the audience' });
}

/** Its text includes the percentage while results are shown. */
export function getProjectedOption(page: Page, optionLabel: string): Locator {
  return page.getByRole('listitem').filter({ hasText: optionLabel });
}
