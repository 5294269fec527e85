import path from 'node:path';
import { PROJECT_DIRECTORY, type LocalStack } from './localStack';
import { isPortInUse } from './ports';
import type { Supervisor } from './Supervisor';

export async function startMetro(stack: LocalStack, supervisor: Supervisor): Promise<void> {
  const metro = supervisor.startProcess(stack, {
    name: 'metro',
    command: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'),
    args: ['start', '--host', stack.host, '--port', String(stack.ports.metro), '--no-interactive'],
    // Metro downloads the desktop shell of React Native DevTools at every start. This keeps the
    // attempt on the stack's own address, and Metro falls back to opening DevTools in a browser.
    environment: { https_proxy: stack.metroUrl },
  });
  await metro.waitUntilReady(() => isPortInUse(stack.host, stack.ports.metro));
}
