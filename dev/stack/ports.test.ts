import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from './addresses';
import { assertPortsAreFree } from './ports';

describe('assertPortsAreFree', () => {
  it('names the port that is in use and its service', async () => {
    const server = createServer().listen(0, LOOPBACK_HOST);
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;

    await expect(assertPortsAreFree(LOOPBACK_HOST, { media: port })).rejects.toThrow(
      `Port ${port} (media) is in use.`,
    );
  });
});
