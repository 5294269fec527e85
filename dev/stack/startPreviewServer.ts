import { PREVIEW_CONFIG_PATH, VITE_PATH } from './builds';
import { getSelectionEnvironment } from './environment';
import type { LocalStack } from './localStack';
import { isPortInUse } from './ports';
import type { Supervisor } from './Supervisor';

/** A dev stack serves the preview from source with hot reloading, a test stack from its build. */
export async function startPreviewServer(stack: LocalStack, supervisor: Supervisor) {
  const modeArguments =
    stack.purpose === 'dev' ? ['serve'] : ['preview', '--outDir', stack.previewDirectory];
  const server = supervisor.startProcess(stack, {
    name: 'preview',
    command: VITE_PATH,
    args: [
      ...modeArguments,
      ...['--config', PREVIEW_CONFIG_PATH],
      ...['--host', stack.host, '--port', String(stack.ports.preview), '--strictPort'],
    ],
    environment: getSelectionEnvironment(stack),
  });
  await server.waitUntilReady(() => isPortInUse(stack.host, stack.ports.preview));
}
