import type { SharedFile, SharedLink, ShareSheet } from '../../../src/services/device/ShareSheet';
import type { BrowserFileSystem } from './BrowserFileSystem';
import { showNotice } from './showNotice';

/** Desktop browsers have no share sheet, so text is shown and files are downloaded. */
export class BrowserShareSheet implements ShareSheet {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async shareLink({ url }: SharedLink): Promise<void> {
    showNotice(`On a phone, the share sheet opens with: ${url}`);
  }

  async shareFile({ path, mimeType }: SharedFile): Promise<void> {
    const file = await this.fileSystem.readFile(path);
    // A copy, because the app may delete the file before the download has read it.
    const content = new Blob([await file.arrayBuffer()], { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = file.name;
    link.click();
  }
}
