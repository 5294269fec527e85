import express from 'express';
import { once } from 'node:events';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import * as z from 'zod';
import { createPageHandler } from './createPageHandler';

const UNAVAILABLE_SHELL = '<p>unavailable shell</p>';

afterEach(() => void vi.unstubAllEnvs());

/** Serves one page and, as Hosting does, the shell. Resolves to a function that fetches the page. */
async function startPageServer(loadData: () => Promise<string>) {
  const handler = createPageHandler(
    { loadData, sendData: async (response, data) => void response.send(data) },
    { maxRequestsPerMinute: 1, loadTimeoutMs: 50 },
  );
  const server = express()
    .get('/unavailable', (_, response) => void response.send(UNAVAILABLE_SHELL))
    .get('/page', handler)
    .listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${z.object({ port: z.int() }).parse(server.address()).port}`;
  vi.stubEnv('WEB_URL', url);
  return (clientAddress = '192.0.2.1') =>
    fetch(`${url}/page`, { headers: { 'fastly-client-ip': clientAddress } });
}

it('responds with an uncached page that reloads itself when loading fails', async () => {
  const fetchPage = await startPageServer(() => Promise.reject(new Error('Firestore is down')));

  const response = await fetchPage();

  expect(response.status).toBe(503);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(response.headers.get('refresh')).toMatch(/^\d+$/);
  expect(await response.text()).toBe(UNAVAILABLE_SHELL);
});

it('responds with 503 when loading exceeds loadTimeoutMs', async () => {
  const fetchPage = await startPageServer(() => new Promise(() => undefined));

  expect((await fetchPage()).status).toBe(503);
});

it('refuses a request over the rate limit without loading data', async () => {
  const loadData = vi.fn(() => Promise.resolve('page'));
  const fetchPage = await startPageServer(loadData);
  await fetchPage();

  expect((await fetchPage()).status).toBe(429);
  expect(loadData).toHaveBeenCalledTimes(1);
});

it('counts each client address separately', async () => {
  const fetchPage = await startPageServer(() => Promise.resolve('page'));
  await fetchPage('192.0.2.1');

  expect(await (await fetchPage('192.0.2.2')).text()).toBe('page');
});
