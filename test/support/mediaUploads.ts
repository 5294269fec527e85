import { open, stat } from 'node:fs/promises';
import type { FileSystem } from '../../src/services/device/FileSystem';

/** The part of `FileSystem` that an upload uses, over the real disk. */
export const diskFileSystem: Pick<FileSystem, 'documentDirectory' | 'getFileSize' | 'uploadRange'> =
  {
    documentDirectory: '/',
    getFileSize: async (path) => (await stat(path)).size,
    async uploadRange({ path, offset, length, url, method, headers, signal }) {
      const body = Buffer.alloc(length);
      const file = await open(path);
      await file.read(body, 0, length, offset).finally(() => file.close());
      const response = await fetch(url, { method, headers, body, signal });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    },
  };
