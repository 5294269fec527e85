import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import type { Server } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { MediaTokenClaims } from '@cuelight/domain/mediaTokens';
import { build } from 'esbuild';
import jsonwebtoken from 'jsonwebtoken';
import { onTestFinished } from 'vitest';
import { parseConfiguration } from '../../media-server/src/configuration';
import { startMediaServer } from '../../media-server/src/startMediaServer';

// Media servers of one test's own, for Vitest tests that need no emulators.

const MEDIA_SERVER_DIRECTORY = path.resolve(__dirname, '../../media-server');

export const TEST_MEDIA_SECRET = 'test-media-secret-of-at-least-32-characters';

/** Exceeds every disk, so the server treats its disk as full. */
export const FULL_DISK_ENVIRONMENT = { MEDIA_RESERVED_DISK_BYTES: String(2 ** 52) };

export function signMediaToken(
  claims: MediaTokenClaims,
  { secret = TEST_MEDIA_SECRET, lifetimeSeconds = 600 } = {},
): string {
  return jsonwebtoken.sign(claims, secret, { expiresIn: lifetimeSeconds });
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'cuelight-media-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}

/** The relative paths of all files below `directory`, sorted. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

export function getLoopbackUrl(server: Server): string {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server is not listening on a TCP port');
  }
  return `http://127.0.0.1:${address.port}`;
}

/** Runs in this process until the test ends. */
export async function startTestMediaServer(environment: Record<string, string> = {}) {
  const configuration = parseConfiguration({
    MEDIA_PORT: '0',
    MEDIA_SECRET: TEST_MEDIA_SECRET,
    MEDIA_DATA_DIRECTORY: await createTemporaryDirectory(),
    ...environment,
  });
  const server = await startMediaServer(configuration);
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { url: getLoopbackUrl(server), dataDirectory: configuration.dataDirectory };
}

/** Bundles the server as its Dockerfile does. Returns the bundle's path. */
export async function buildMediaServer(): Promise<string> {
  const outfile = path.join(await createTemporaryDirectory(), 'main.cjs');
  const entryPoint = path.join(MEDIA_SERVER_DIRECTORY, 'src/main.ts');
  await build({ entryPoints: [entryPoint], bundle: true, platform: 'node', outfile });
  return outfile;
}

async function readDockerfileNodeOptions(): Promise<string[]> {
  const dockerfile = await readFile(path.join(MEDIA_SERVER_DIRECTORY, 'Dockerfile'), 'utf8');
  return dockerfile.match(/--max-[\w-]+=\d+/g) ?? [];
}

/** The peak resident memory of a process. Linux only. */
export async function readPeakMemoryBytes(pid: number | undefined): Promise<number> {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Number(/VmHWM:\s+(\d+) kB/.exec(status)?.[1]) * 1024;
}

/** Runs the bundle as its Dockerfile does, in a process that the test may kill. */
export async function spawnMediaServer(bundlePath: string, dataDirectory: string, port = '0') {
  const child = spawn(process.execPath, [...(await readDockerfileNodeOptions()), bundlePath], {
    env: { MEDIA_PORT: port, MEDIA_SECRET: TEST_MEDIA_SECRET, MEDIA_DATA_DIRECTORY: dataDirectory },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await exit;
  };
  onTestFinished(kill);
  const [output] = await once(child.stdout, 'data');
  const boundPort = /:(\d+)$/m.exec(String(output))?.[1];
  return { url: `http://127.0.0.1:${boundPort}`, port: boundPort, pid: child.pid, kill };
}
