import { readFile, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { getDeckSourcePath, getTusUploadId } from '@cuelight/domain/mediaPaths';
import { describe, expect, it } from 'vitest';
import {
  FULL_DISK_ENVIRONMENT,
  listFiles,
  signMediaToken,
  startTestMediaServer,
} from '../../test/support/mediaServer';
import { UPLOAD_EXPIRY_MS } from './startMediaServer';

const PATH = getDeckSourcePath('owner', 'deck', 'revision');
const UPLOAD_ROUTE = `/uploads/${getTusUploadId(PATH)}`;
const TOKEN = signMediaToken({ scope: 'upload', path: PATH, size: 10 });

function getHeaders(token: string) {
  return { Authorization: `Bearer ${token}`, 'Tus-Resumable': '1.0.0' };
}

function createUpload(url: string, { token = TOKEN, size = 10 } = {}) {
  return fetch(`${url}/uploads`, {
    method: 'POST',
    headers: { ...getHeaders(token), 'Upload-Length': String(size) },
  });
}

function sendChunk(url: string, offset: number, body: string, token = TOKEN) {
  return fetch(url + UPLOAD_ROUTE, {
    method: 'PATCH',
    headers: {
      ...getHeaders(token),
      'Content-Type': 'application/offset+octet-stream',
      'Upload-Offset': String(offset),
    },
    body,
  });
}

async function startServerWithHalfAnUpload() {
  const server = await startTestMediaServer();
  await createUpload(server.url);
  await sendChunk(server.url, 0, '01234');
  return server;
}

describe('creating an upload', () => {
  it.each([
    ['no token', { token: '' }, 401],
    ['a download token', { token: signMediaToken({ scope: 'download', path: PATH }) }, 403],
    ['a size that the token does not permit', { size: 11 }, 403],
  ])('is refused with %s', async (_description, options, expectedStatus) => {
    const { url, dataDirectory } = await startTestMediaServer();

    expect((await createUpload(url, options)).status).toBe(expectedStatus);
    expect(await listFiles(dataDirectory)).toEqual([]);
  });

  it("is refused past the server's size limit", async () => {
    const { url } = await startTestMediaServer({ MEDIA_MAX_FILE_BYTES: '9' });

    expect((await createUpload(url)).status).toBe(413);
  });

  it("is refused past the owner's rate limit", async () => {
    const { url } = await startTestMediaServer({ MEDIA_UPLOAD_REQUESTS_PER_MINUTE: '1' });
    await createUpload(url);

    expect((await createUpload(url)).status).toBe(429);
  });

  it('is refused for a file that is already stored', async () => {
    const { url } = await startServerWithHalfAnUpload();
    await sendChunk(url, 5, '56789');

    expect((await createUpload(url)).status).toBe(409);
  });
});

describe('sending chunks', () => {
  it('stores the file after the last one and leaves nothing else', async () => {
    const { url, dataDirectory } = await startServerWithHalfAnUpload();

    await sendChunk(url, 5, '56789');

    expect(await listFiles(dataDirectory)).toEqual([`files/${PATH}`]);
    expect(await readFile(join(dataDirectory, 'files', PATH), 'utf8')).toBe('0123456789');
  });

  it('is refused past the declared size', async () => {
    const { url } = await startServerWithHalfAnUpload();

    expect((await sendChunk(url, 5, '56789!')).status).toBe(413);
  });

  it('is refused for a repeated chunk', async () => {
    const { url } = await startServerWithHalfAnUpload();

    expect((await sendChunk(url, 0, '01234')).status).toBe(409);
  });

  it("is refused with another user's token", async () => {
    const { url } = await startServerWithHalfAnUpload();
    const path = getDeckSourcePath('other', 'deck', 'revision');
    const token = signMediaToken({ scope: 'upload', path, size: 10 });

    expect((await sendChunk(url, 5, '56789', token)).status).toBe(403);
  });

  it('gives 507 on a full disk and continues once there is space', async () => {
    const { url, dataDirectory } = await startServerWithHalfAnUpload();
    const fullServer = await startTestMediaServer({
      ...FULL_DISK_ENVIRONMENT,
      MEDIA_DATA_DIRECTORY: dataDirectory,
    });

    expect((await sendChunk(fullServer.url, 5, '56789')).status).toBe(507);
    expect((await sendChunk(url, 5, '56789')).status).toBe(204);
  });
});

describe('an unfinished upload', () => {
  it('cannot be downloaded', async () => {
    const { url } = await startServerWithHalfAnUpload();

    expect((await fetch(url + UPLOAD_ROUTE, { headers: getHeaders(TOKEN) })).status).toBe(404);
  });

  it('reports its offset to a page of another origin', async () => {
    const { url } = await startServerWithHalfAnUpload();

    const { headers } = await fetch(url + UPLOAD_ROUTE, {
      method: 'HEAD',
      headers: { ...getHeaders(TOKEN), Origin: 'https://app.example.com' },
    });

    expect(headers.get('upload-offset')).toBe('5');
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-expose-headers')).toContain('Upload-Offset');
  });

  it('is deleted once it has been abandoned', async () => {
    const { dataDirectory } = await startServerWithHalfAnUpload();
    const expiredDate = new Date(Date.now() - UPLOAD_EXPIRY_MS - 1000);
    for (const file of await listFiles(dataDirectory)) {
      await utimes(join(dataDirectory, file), expiredDate, expiredDate);
    }

    await startTestMediaServer({ MEDIA_DATA_DIRECTORY: dataDirectory });

    expect(await listFiles(dataDirectory)).toEqual([]);
  });

  it('is deleted with its deck', async () => {
    const { url, dataDirectory } = await startServerWithHalfAnUpload();

    await fetch(`${url}/service/files/owner/decks/deck`, {
      method: 'DELETE',
      headers: getHeaders(signMediaToken({ scope: 'service' })),
    });

    expect(await listFiles(dataDirectory)).toEqual([]);
  });
});

it('does not accept an upload token on the service routes', async () => {
  const { url } = await startTestMediaServer();

  const response = await fetch(`${url}/service/files/owner`, {
    method: 'DELETE',
    headers: getHeaders(TOKEN),
  });

  expect(response.status).toBe(403);
});
