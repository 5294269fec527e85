import type { Page } from '@playwright/test';

/** Requests fail at once and the browser reports that it is offline, as in flight mode. */
export function cutNetwork(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function restoreNetwork(page: Page): Promise<void> {
  return page.context().setOffline(false);
}

/**
 * New requests hang and no event is raised, as on overloaded Wi-Fi. Responses that are already
 * streaming go on. Returns a function that lets the held requests through.
 */
export async function stallNetwork(page: Page): Promise<() => void> {
  let resume!: () => void;
  const resumed = new Promise<void>((resolve) => {
    resume = resolve;
  });
  await page.context().route('**', async (route) => {
    await resumed;
    await route.fallback();
  });
  return resume;
}
