import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';
import type { Client } from './clients';
import { testStack } from './testStack';

/**
 * `stalled` holds all traffic without closing anything. `losingReplies` delivers requests and
 * discards what the server answers. `down` closes every connection.
 */
type ProxyMode = 'open' | 'stalled' | 'losingReplies' | 'down';

export type FirestoreProxy = Awaited<ReturnType<typeof startFirestoreProxy>>;

/** A loopback TCP proxy in front of the Firestore emulator, for one device's network faults. */
export async function startFirestoreProxy() {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'open';

  function forwardData(source: Socket, destination: Socket, shouldForward: () => boolean) {
    sockets.add(source);
    source.on('data', (data) => shouldForward() && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    if (mode === 'stalled') {
      source.pause();
    }
  }

  const server = createServer((clientSocket) => {
    if (mode === 'down') {
      clientSocket.destroy();
      return;
    }
    const emulatorSocket = connect(testStack.ports.firestore, testStack.host);
    forwardData(clientSocket, emulatorSocket, () => true);
    forwardData(emulatorSocket, clientSocket, () => mode !== 'losingReplies');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  function setMode(newMode: ProxyMode): void {
    // A connection that has lost bytes cannot continue.
    const mustClose = newMode === 'down' || mode === 'losingReplies';
    mode = newMode;
    for (const socket of sockets) {
      if (mustClose) socket.destroy();
      else if (mode === 'stalled') socket.pause();
      else socket.resume();
    }
  }

  return {
    setMode,
    /** Replaces the client's Firestore instance with one that connects through the proxy. */
    async routeClient(client: Client): Promise<void> {
      await terminate(client.firestore);
      client.firestore = getFirestore(client.app);
      connectFirestoreEmulator(client.firestore, '127.0.0.1', port);
    },
    async close(): Promise<void> {
      setMode('down');
      await once(server.close(), 'close');
    },
  };
}
