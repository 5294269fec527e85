import type { DocumentPicker, PickedDocument } from '../../src/services/device/DocumentPicker';
import type { FakeFileSystem } from './FakeFileSystem';

interface ChosenFile {
  fileName: string;
  content: Uint8Array;
}

/** Acts as a cancelled picker unless a test has prepared the next pick. */
export class FakeDocumentPicker implements DocumentPicker {
  pickCount = 0;
  private nextResult: ChosenFile | Error | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  setNextFile(fileName: string, content: Uint8Array): void {
    this.nextResult = { fileName, content };
  }

  failNextPick(): void {
    this.nextResult = new Error('Simulated failure to copy the picked file');
  }

  async pickDeckFile(): Promise<PickedDocument | null> {
    const result = this.nextResult;
    this.nextResult = null;
    this.pickCount += 1;
    if (result instanceof Error) {
      throw result;
    }
    if (!result) {
      return null;
    }
    const path = `${this.fileSystem.cacheDirectory}/picked-${this.pickCount}`;
    this.fileSystem.writeFile(path, result.content);
    return { fileName: result.fileName, path, sizeBytes: result.content.length };
  }
}
