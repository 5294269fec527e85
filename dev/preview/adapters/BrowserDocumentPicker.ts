import type { DocumentPicker, PickedDocument } from '../../../src/services/device/DocumentPicker';
import type { BrowserFileSystem } from './BrowserFileSystem';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.pdf,.pptx,.key';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export class BrowserDocumentPicker implements DocumentPicker {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async pickDeckFile(): Promise<PickedDocument | null> {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const path = `${this.fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
    await this.fileSystem.writeFile(path, file);
    return { fileName: file.name, path, sizeBytes: file.size };
  }
}
