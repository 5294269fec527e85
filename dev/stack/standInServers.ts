import { startStoreServer } from '../stores/storeServer';
import { startVideoProviderServer } from '../videoProviderServer';
import type { LocalStack } from './localStack';
import { startMailInbox } from './startMailInbox';
import type { Supervisor } from './Supervisor';

/** Starts the local servers that stand in for outside services. */
export async function startStandInServers(stack: LocalStack, supervisor: Supervisor) {
  const videoProvider = await startVideoProviderServer({
    host: stack.host,
    port: stack.ports.videoProvider,
  });
  supervisor.onStop(() => videoProvider.close().closeAllConnections());
  const stores = await startStoreServer({ host: stack.host, port: stack.ports.store });
  supervisor.onStop(() => stores.close().closeAllConnections());
  await startMailInbox(stack, supervisor);
}
