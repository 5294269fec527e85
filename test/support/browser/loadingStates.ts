import type { Page } from '@playwright/test';
import { getPreviewLaunchUrl, type LaunchOptions } from '../../../dev/preview/launchOptions';
import { testStack } from '../testStack';

/**
 * Runs in the page. A capture can take longer than a toast or a connection timeout, so later
 * timeouts of 4 s or more never fire.
 */
export function disableLongTimeouts(): void {
  const setOriginalTimeout = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
      delayMs >= 4_000 ? 0 : setOriginalTimeout(handler, delayMs, ...handlerArguments),
  });
}

/** Starts the app in `page`. Firestore never gets a request that mentions `documentId`. */
export async function launchAppWithStalledDocument(
  page: Page,
  documentId: string,
  options: LaunchOptions,
): Promise<void> {
  await page.addInitScript(disableLongTimeouts);
  await page.route(/\/Listen\/channel/, async (route) => {
    if (!route.request().postData()?.includes(documentId)) await route.fallback();
  });
  await page.goto(getPreviewLaunchUrl(testStack.previewUrl, options));
}
