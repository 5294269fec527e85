import { startVideoProviderServer } from '../videoProviderServer';
import type { LocalStack } from './localStack';
import type { Supervisor } from './Supervisor';

/** Starts the local servers that stand in for outside services, inside this process. */
export async function startStandInServers(stack: LocalStack, supervisor: Supervisor) {
  const videoProvider = await startVideoProviderServer({
    host: stack.host,
    port: stack.ports.videoProvider,
  });
  supervisor.onStop(() => videoProvider.close().closeAllConnections());
}
