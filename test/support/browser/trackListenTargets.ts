import type { BrowserContext, Response } from '@playwright/test';

interface ListenChannel {
  url: URL;
  messageCount: number;
  targetIds: Set<number>;
}

const SESSION_ID_PATTERN = /\["c","([^"]+)"/;

async function getChannelUrl(response: Response): Promise<URL> {
  const url = new URL(response.url());
  // The reply to a channel's first request assigns its id.
  const sessionId =
    url.searchParams.get('SID') ?? SESSION_ID_PATTERN.exec(await response.text())?.[1];
  url.searchParams.set('SID', sessionId ?? '');
  return url;
}

function recordMessages(channel: ListenChannel, body: URLSearchParams): void {
  const count = Number(body.get('count'));
  for (let index = 0; index < count; index++) {
    const { addTarget, removeTarget } = JSON.parse(body.get(`req${index}___data__`) ?? '{}');
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    else channel.targetIds.delete(removeTarget);
  }
  channel.messageCount = Number(body.get('ofs')) + count;
}

async function removeTargets({ url, messageCount, targetIds }: ListenChannel): Promise<void> {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  await (await fetch(url, { method: 'POST', body })).body?.cancel();
}

/**
 * The Firestore emulator keeps the listeners of a closed page and evaluates them on every write,
 * until the tests take twice as long. Returns a function that removes them as the SDK would.
 */
export function trackListenTargets(context: BrowserContext): () => Promise<void> {
  const channels = new Map<string | null, ListenChannel>();

  async function recordResponse(response: Response): Promise<void> {
    const body = response.request().postData();
    if (body === null || !response.url().includes('/Listen/channel')) return;
    const url = await getChannelUrl(response);
    const sessionId = url.searchParams.get('SID');
    const channel = {
      messageCount: 0,
      targetIds: new Set<number>(),
      ...channels.get(sessionId),
      url,
    };
    recordMessages(channel, new URLSearchParams(body));
    channels.set(sessionId, channel);
  }
  // A page can close before its response is read. A listener that remains only costs time.
  context.on('response', (response) => recordResponse(response).catch(() => undefined));

  return async () => {
    const openChannels = [...channels.values()].filter(({ targetIds }) => targetIds.size > 0);
    await Promise.allSettled(openChannels.map(removeTargets));
  };
}
