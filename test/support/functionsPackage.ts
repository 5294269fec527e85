import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { build } from 'esbuild';
import { onTestFinished } from 'vitest';
import * as z from 'zod';
import { PROJECT_DIRECTORY } from '../../dev/stack/localStack';
import {
  getBuildOptions,
  PACKAGE_ENTRY_POINTS,
  writePackageManifest,
} from '../../functions/bundling';

export const BINARY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.bin');

/** Bundles a deployable package inside the workspace, whose node_modules it then uses. */
export async function buildFunctionsPackage(packageName: keyof typeof PACKAGE_ENTRY_POINTS) {
  const parentDirectory = path.join(PROJECT_DIRECTORY, 'functions/dist');
  await mkdir(parentDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(parentDirectory, 'test-'));
  await writePackageManifest(directory);
  await build(getBuildOptions(PACKAGE_ENTRY_POINTS[packageName], directory));
  return { directory, remove: () => rm(directory, { recursive: true }) };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  await once(server.close(), 'close');
  return port;
}

/** Serves one function until the test ends. Rejects with its output if it exits instead. */
export async function startFunctionsFramework(
  packageDirectory: string,
  environment: NodeJS.ProcessEnv,
) {
  const port = await findFreePort();
  const child = spawn(process.execPath, [path.join(BINARY_DIRECTORY, 'functions-framework')], {
    cwd: packageDirectory,
    env: { ...environment, NODE_OPTIONS: '', PORT: String(port) },
  });
  onTestFinished(() => void child.kill());

  let output = '';
  await new Promise<void>((resolve, reject) => {
    const appendOutput = (chunk: Buffer) => {
      output += chunk.toString();
      if (output.includes('Serving function')) resolve();
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('close', () => reject(new Error(output)));
  });
  return { url: `http://127.0.0.1:${port}`, getOutput: () => output };
}
