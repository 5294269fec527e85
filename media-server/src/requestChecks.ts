import { HttpError, createStorageFullError } from './errors';
import type { MediaStorage } from './MediaStorage';

/** Refuses a write before any of it is received. */
export async function assertCanStore(
  storage: MediaStorage,
  size: number,
  maxFileBytes: number,
): Promise<void> {
  if (size > maxFileBytes) {
    throw new HttpError(413, `size ${size} exceeds the limit of ${maxFileBytes} bytes`);
  }
  if (!(await storage.hasSpaceFor(size))) {
    throw createStorageFullError();
  }
}

export async function assertFileExists(storage: MediaStorage, path: string): Promise<void> {
  if (!(await storage.hasFile(path))) {
    throw new HttpError(404, `No file at path ${path}`);
  }
}
