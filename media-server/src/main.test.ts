import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { buildMediaServer, createTemporaryDirectory } from '../../test/support/mediaServer';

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
