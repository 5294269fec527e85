import { randomUUID } from 'node:crypto';
import type { AccessLevel, Operation } from '@cuelight/domain/operations/defineOperation';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signOut } from 'firebase/auth';
import { getFirestore, terminate } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type * as z from 'zod';
import { connectToEmulators } from '../../dev/connectToEmulators';
import { FIREBASE_OPTIONS } from '../../dev/stack/addresses';
import { callOperation } from '../../src/services/callOperation';
import type { FirebaseServices } from '../../src/services/firebaseServices';
import { restartConnection } from '../../src/services/restartConnection';
import { onCorruptEmulatorFrame } from './onCorruptEmulatorFrame';
import { testStack } from './testStack';

/** A cold function on a busy machine can exceed the app's own timeout. */
const OPERATION_TIMEOUT_MS = 90_000;

/** One device: a Firebase app of its own, subject to the rules. */
export interface Client extends FirebaseServices {
  call<Input extends z.ZodType, Output extends z.ZodType>(
    operation: Operation<AccessLevel, Input, Output>,
    input: z.input<Input>,
  ): Promise<z.output<Output>>;
}

const openClients: Client[] = [];

// Restarting the network cancels the SDK's backoff. The log entry does not name the client.
onCorruptEmulatorFrame(() => {
  for (const { firestore } of openClients) {
    // It rejects if the test closes the client meanwhile.
    restartConnection(firestore).catch(() => undefined);
  }
});

/** A random id that `idSchema` accepts. */
export function createId(): string {
  return randomUUID().replaceAll('-', '').slice(0, 20);
}

/** A client that is signed out. */
export function createClient(): Client {
  const app = initializeApp(FIREBASE_OPTIONS, createId());
  const services = {
    app,
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  const client: Client = {
    ...connectToEmulators(services, testStack),
    call: (operation, input) =>
      callOperation(services.functions, operation, input, { timeoutMs: OPERATION_TIMEOUT_MS }),
  };
  openClients.push(client);
  return client;
}

/** Each test runner's set-up calls this, so tests need not. */
export async function closeClients(): Promise<void> {
  await Promise.all(
    openClients.splice(0).map(async ({ app, auth, firestore }) => {
      await terminate(firestore);
      // deleteApp leaves Auth's 55-minute token refresh timer, which keeps the process alive.
      await signOut(auth);
      await deleteApp(app);
    }),
  );
}
