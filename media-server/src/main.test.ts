import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import {
  buildMediaServer,
  createTemporaryDirectory,
  readPeakMemoryBytes,
  signMediaToken,
  spawnMediaServer,
} from '../../test/support/mediaServer';

it('refuses to start in production without its secret', async () => {
  const { status, stderr } = spawnSync(process.execPath, [await buildMediaServer()], {
    env: {
      NODE_ENV: 'production',
      MEDIA_PORT: '0',
      MEDIA_DATA_DIRECTORY: await createTemporaryDirectory(),
    },
    encoding: 'utf8',
    timeout: 60_000,
  });

  expect(status).toBe(1);
  expect(stderr).toContain('MEDIA_SECRET');
});

it.runIf(process.platform === 'linux')(
  'stays under 150 MB while 1,000 people load five slides',
  async () => {
    const server = await spawnMediaServer(
      await buildMediaServer(),
      await createTemporaryDirectory(),
    );
    const image = Buffer.alloc(80_000);

    for (const imageName of ['a', 'b', 'c', 'd', 'e']) {
      const path = `owner/decks/deck/revision/images/${imageName.repeat(22)}-960.webp`;
      await fetch(`${server.url}/service/files/${path}`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${signMediaToken({ scope: 'service' })}` },
        body: image,
      });
      const downloadImage = async () =>
        (await (await fetch(`${server.url}/files/${path}`)).arrayBuffer()).byteLength;
      const sizes = await Promise.all(Array.from({ length: 1_000 }, downloadImage));
      expect(new Set(sizes)).toEqual(new Set([image.length]));
    }

    expect(await readPeakMemoryBytes(server.pid)).toBeLessThan(150_000_000);
  },
);
