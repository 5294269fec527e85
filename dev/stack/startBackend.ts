import { mkdir, rm } from 'node:fs/promises';
import { buildFunctions } from './builds';
import { startEmulators } from './emulators';
import { getMediaServerEnvironment } from './environment';
import type { LocalStack } from './localStack';
import { assertPortsAreFree, isPortInUse } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { startStandInServers } from './standInServers';
import type { Supervisor } from './Supervisor';

/** Checks the prerequisites and ports, and creates the stack's directories. */
export async function prepareStack(stack: LocalStack, { keepData = false } = {}): Promise<void> {
  assertEmulatorPrerequisites();
  const { metro, ...testPorts } = stack.ports;
  await assertPortsAreFree(stack.host, stack.purpose === 'dev' ? stack.ports : testPorts);

  const staleDirectory = keepData ? stack.functionsDirectory : stack.directory;
  await rm(staleDirectory, { recursive: true, force: true });
  const { logDirectory, mediaDirectory, previewDirectory, webDirectory } = stack;
  for (const directory of [logDirectory, mediaDirectory, previewDirectory, webDirectory]) {
    await mkdir(directory, { recursive: true });
  }
}

/** Starts the emulators, the media server and the stand-in servers. Call `prepareStack` first. */
export async function startBackend(stack: LocalStack, supervisor: Supervisor): Promise<void> {
  await buildFunctions(stack);
  await startStandInServers(stack, supervisor);
  const mediaServer = supervisor.startProcess(stack, {
    name: 'media-server',
    command: process.execPath,
    args: ['--import', 'tsx', 'media-server/src/main.ts'],
    environment: getMediaServerEnvironment(stack),
  });
  await startEmulators(stack, supervisor);
  await mediaServer.waitUntilReady(() => isPortInUse(stack.host, stack.ports.media));
}
