import { FirebaseError } from 'firebase/app';

/** Resolves to false if the rules deny `write`. Any other failure is rethrown. */
export async function isWriteAllowed(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return false;
    throw error;
  }
}
