import { afterEach, expect, it, vi } from 'vitest';
import { fetchLinkState } from './useLinkState';

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

it('fetches the state in a browser without AbortSignal.timeout', async () => {
  const response = Response.json({ kind: 'unknownCode' });
  vi.stubGlobal('fetch', () => Promise.resolve(response));
  vi.stubGlobal('AbortSignal', {});

  expect(await fetchLinkState('/j/K7M4QX')).toEqual({ kind: 'unknownCode' });
});

it('rejects with unavailable when the request gets no reply', async () => {
  vi.useFakeTimers();
  vi.stubGlobal(
    'fetch',
    (_: string, { signal }: RequestInit) =>
      new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );

  const outcome = fetchLinkState('/j/K7M4QX').catch((error: unknown) => error);
  await vi.runAllTimersAsync();

  expect(await outcome).toMatchObject({ code: 'unavailable' });
});
