import type { FileSystem } from './device/FileSystem';

/** Where an account's files go. Both directories are deleted at sign-out. */
export function getAccountDirectories(fileSystem: FileSystem, uid: string) {
  return {
    documentDirectory: `${fileSystem.documentDirectory}/accounts/${uid}`,
    cacheDirectory: `${fileSystem.cacheDirectory}/accounts/${uid}`,
  };
}

export async function deleteAccountDirectories(fileSystem: FileSystem, uid: string): Promise<void> {
  const directories = Object.values(getAccountDirectories(fileSystem, uid));
  await Promise.all(directories.map((directory) => fileSystem.deletePath(directory)));
}
