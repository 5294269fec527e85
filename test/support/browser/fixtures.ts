import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { getPreviewLaunchUrl, type LaunchOptions } from '../../../dev/preview/launchOptions';
import { closeClients } from '../clients';
import type { Account } from '../presenters';
import { testStack } from '../testStack';
import { trackListenTargets } from './trackListenTargets';

export { expect };

export const LAPTOP: BrowserContextOptions = { viewport: { width: 1280, height: 800 } };

export interface Fixtures {
  /** Opens a path on Hosting, or a full URL, as a new device: a context with its own storage. */
  openWebPage(url: string, options?: BrowserContextOptions): Promise<Page>;
  /** Opens the phone app's preview as a new device, signed in to `account` if there is one. */
  openApp(
    account?: Account,
    options?: BrowserContextOptions & Pick<LaunchOptions, 'route'>,
  ): Promise<Page>;
  clientCleanup: undefined;
}

export const test = baseTest.extend<Fixtures>({
  openWebPage: async ({ browser }, provide) => {
    const closeCallbacks: (() => Promise<void>)[] = [];
    const pageErrors: string[] = [];

    await provide(async (url, options) => {
      const context = await browser.newContext(options);
      const removeListenTargets = trackListenTargets(context);
      closeCallbacks.push(() => context.close().then(removeListenTargets));
      context.on('weberror', (webError) => {
        // A DOMException has an empty stack.
        const { stack, name, message } = webError.error();
        pageErrors.push(stack || `${name}: ${message}`);
      });
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) {
          pageErrors.push(message.text());
        }
      });
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });

    await Promise.all(closeCallbacks.map((closeContext) => closeContext()));
    expect(pageErrors, 'uncaught errors and content security policy violations').toEqual([]);
  },

  openApp: ({ openWebPage }, provide) =>
    provide(async (account, { route, ...contextOptions } = {}) => {
      const url = getPreviewLaunchUrl(testStack.previewUrl, { account, route });
      const page = await openWebPage(url, contextOptions);
      await page.locator('#root').waitFor();
      return page;
    }),

  clientCleanup: [
    async ({ browserName: _browserName }, provide) => {
      await provide(undefined);
      await closeClients();
    },
    { auto: true },
  ],
});
