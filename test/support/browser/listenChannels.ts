import type { BrowserContext } from '@playwright/test';

/**
 * The Firestore emulator keeps the listeners of a closed page and evaluates them on every write,
 * so a long run slows down. Returns a function that ends the context's channels as the SDK would.
 */
export function trackListenChannels(context: BrowserContext): () => Promise<void> {
  const urlByChannelId = new Map<string, URL>();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const channelId = url.searchParams.get('SID');
    if (channelId && url.pathname.endsWith('/Listen/channel')) urlByChannelId.set(channelId, url);
  });

  return async () => {
    for (const [channelId, url] of urlByChannelId) {
      url.search = String(
        new URLSearchParams({ VER: '8', SID: channelId, RID: '1', TYPE: 'terminate' }),
      );
      // The status is not checked: a channel that the page ended itself is unknown to the emulator.
      await (await fetch(url)).body?.cancel();
    }
  };
}
