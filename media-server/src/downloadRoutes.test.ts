import { getMediaFileUrl, getRecordingVideoPath } from '@cuelight/domain/mediaPaths';
import { describe, expect, it } from 'vitest';
import { signMediaToken, startTestMediaServer } from '../../test/support/mediaServer';

const IMAGE_PATH = `owner/decks/deck/revision/images/${'a'.repeat(22)}-960.webp`;
const VIDEO_PATH = getRecordingVideoPath('owner', 'recording');
const VIDEO_CLAIMS = { scope: 'download', path: VIDEO_PATH } as const;
const SERVICE_HEADERS = { Authorization: `Bearer ${signMediaToken({ scope: 'service' })}` };

async function startServerWithFile(path: string): Promise<string> {
  const { url } = await startTestMediaServer();
  await fetch(`${url}/service/files/${path}`, {
    method: 'PUT',
    headers: SERVICE_HEADERS,
    body: '0123456789',
  });
  return url;
}

describe('a slide image', () => {
  it('is served to any origin without a token, as immutable', async () => {
    const url = await startServerWithFile(IMAGE_PATH);

    const response = await fetch(getMediaFileUrl(url, IMAGE_PATH));

    expect(await response.text()).toBe('0123456789');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'cache-control': 'public, max-age=31536000, immutable',
      'content-type': 'image/webp',
      'x-content-type-options': 'nosniff',
    });
  });

  it('is no longer served once it is deleted', async () => {
    const url = await startServerWithFile(IMAGE_PATH);
    await fetch(getMediaFileUrl(url, IMAGE_PATH));

    await fetch(`${url}/service/files/owner`, { method: 'DELETE', headers: SERVICE_HEADERS });

    expect((await fetch(getMediaFileUrl(url, IMAGE_PATH))).status).toBe(404);
  });

  it('that is missing gives a 404 that is not cached', async () => {
    const { url } = await startTestMediaServer();

    const response = await fetch(getMediaFileUrl(url, IMAGE_PATH));

    expect(response.status).toBe(404);
    expect(response.headers.get('cache-control')).toBe('no-store');
  });
});

describe('a private file', () => {
  it('is served by range with a token for its path', async () => {
    const url = await startServerWithFile(VIDEO_PATH);

    const response = await fetch(getMediaFileUrl(url, VIDEO_PATH, signMediaToken(VIDEO_CLAIMS)), {
      headers: { Range: 'bytes=2-4' },
    });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('234');
    expect(response.headers.get('cache-control')).toContain('private');
  });

  it('gives 416 for a range past its end', async () => {
    const url = await startServerWithFile(VIDEO_PATH);

    const response = await fetch(getMediaFileUrl(url, VIDEO_PATH, signMediaToken(VIDEO_CLAIMS)), {
      headers: { Range: 'bytes=50-' },
    });

    expect(response.status).toBe(416);
  });

  it.each([
    ['no token', undefined, 401],
    ['an expired token', signMediaToken(VIDEO_CLAIMS, { lifetimeSeconds: -1 }), 401],
    ['a token with another secret', signMediaToken(VIDEO_CLAIMS, { secret: 'other' }), 401],
    ['an upload token', signMediaToken({ scope: 'upload', path: VIDEO_PATH, size: 10 }), 403],
    [
      "a token for another user's file",
      signMediaToken({ scope: 'download', path: getRecordingVideoPath('other', 'recording') }),
      403,
    ],
  ])('is refused with %s', async (_description, token, expectedStatus) => {
    const url = await startServerWithFile(VIDEO_PATH);

    const response = await fetch(getMediaFileUrl(url, VIDEO_PATH, token));

    expect(response.status).toBe(expectedStatus);
  });
});

it.each(['owner/decks/deck/..%2F..%2Ffile', 'owner/decks/deck/%E0%A4%A', 'owner'])(
  'refuses the malformed path %s',
  async (path) => {
    const { url } = await startTestMediaServer();

    expect((await fetch(getMediaFileUrl(url, path))).status).toBe(400);
  },
);

it('refuses requests past the limit for an address', async () => {
  const { url } = await startTestMediaServer({ MEDIA_ADDRESS_REQUESTS_PER_MINUTE: '1' });
  await fetch(getMediaFileUrl(url, IMAGE_PATH));

  expect((await fetch(getMediaFileUrl(url, IMAGE_PATH))).status).toBe(429);
});
