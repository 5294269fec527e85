import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { PREVIEW_CONFIG_PATH, VITE_PATH } from './builds';
import { getSelectionEnvironment } from './environment';
import type { LocalStack } from './localStack';
import { isPortInUse } from './ports';
import type { Supervisor } from './Supervisor';

/** Serves the preview from source, with hot reloading. */
export async function servePreviewSource(stack: LocalStack, supervisor: Supervisor) {
  const server = supervisor.startProcess(stack, {
    name: 'preview',
    command: VITE_PATH,
    args: [
      ...['serve', '--config', PREVIEW_CONFIG_PATH],
      ...['--host', stack.host, '--port', String(stack.ports.preview), '--strictPort'],
    ],
    environment: getSelectionEnvironment(stack),
  });
  await server.waitUntilReady(() => isPortInUse(stack.host, stack.ports.preview));
}

/** Serves the output of `buildPreview`. The server ends with this process. */
export async function servePreviewBuild(stack: LocalStack): Promise<void> {
  // `dev` makes sirv look files up on each request, so it serves a rebuild too.
  const server = createServer(sirv(stack.previewDirectory, { dev: true, single: true }));
  await once(server.listen(stack.ports.preview, stack.host), 'listening');
}
