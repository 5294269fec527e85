import type { Firestore } from 'firebase/firestore';

import type { NetworkMonitor } from '../services/device/NetworkMonitor';
import { restartConnection } from '../services/restartConnection';

/**
 * In a browser the SDK reconnects on the `online` event. React Native has no such event, so the
 * SDK would wait out a backoff of up to a minute after the network has returned.
 */
export function reconnectWhenOnline(firestore: Firestore, networkMonitor: NetworkMonitor): void {
  networkMonitor.subscribe((isOnline) => {
    if (isOnline) {
      restartConnection(firestore).catch((error: unknown) =>
        console.warn('Firestore could not reconnect', error),
      );
    }
  });
}
