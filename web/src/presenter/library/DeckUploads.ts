import { cancelDeckImportOperation } from '@cuelight/domain/operations/decks';
import type { PlanLimits } from '@cuelight/domain/plans';
import { signal } from '@preact/signals';
import { callOperation } from '../../../../src/services/callOperation';
import type { FirebaseServices } from '../../../../src/services/firebaseServices';
import { createDocumentId } from '../../../../src/services/createDocumentId';
import {
  requestDeckUpload,
  uploadDeckFile,
  type DeckUploadTarget,
} from '../../../../src/services/library/deckImport';
import type { UploadProgress } from '../../../../src/services/media/MediaStore';
import { TusMediaStore, type QueueStorage } from '../../../../src/services/media/TusMediaStore';
import { browserNetworkMonitor } from '../../shared/browserNetworkMonitor';
import { PickedFiles } from './PickedFiles';

export interface DeckUpload {
  target: DeckUploadTarget;
  controller: AbortController;
  progress: UploadProgress;
  /** null unless the upload has stopped. */
  error: unknown;
}

/** A picked file cannot be read after a reload, so a stored queue could never be resumed. */
const UNSTORED_QUEUE: QueueStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

/** The uploads of this tab. They go on while the presenter opens other views. */
export class DeckUploads {
  private readonly uploadsByDeckId = signal(new Map<string, DeckUpload>());
  private readonly files = new PickedFiles();
  private readonly mediaStore: TusMediaStore;

  constructor(
    private readonly firebase: FirebaseServices,
    mediaUrl: string,
  ) {
    this.mediaStore = new TusMediaStore({
      mediaUrl,
      functions: firebase.functions,
      fileSystem: this.files,
      networkMonitor: browserNetworkMonitor,
      queueStorage: UNSTORED_QUEUE,
    });
  }

  /** Has the browser ask before it closes the tab midway. The returned function stops all uploads. */
  start(): () => void {
    const confirmUnload = (event: BeforeUnloadEvent) => {
      if (this.hasUploads()) event.preventDefault();
    };
    addEventListener('beforeunload', confirmUnload);
    return () => {
      removeEventListener('beforeunload', confirmUnload);
      for (const deckId of this.uploadsByDeckId.value.keys()) this.stopUpload(deckId);
    };
  }

  /** A component that calls this renders again when an upload changes. */
  getUpload(deckId: string): DeckUpload | undefined {
    return this.uploadsByDeckId.value.get(deckId);
  }

  hasUploads(): boolean {
    return this.uploadsByDeckId.value.size > 0;
  }

  /** Resolves once the transfer has begun. Rejects if the plan has no room for the file. */
  async importFile(file: File, limits: PlanLimits, replacedDeckId?: string): Promise<void> {
    const target = await requestDeckUpload(this.firebase.functions, {
      deckId: replacedDeckId ?? createDocumentId(this.firebase.firestore),
      isReplacement: replacedDeckId !== undefined,
      file: { fileName: file.name, sizeBytes: file.size },
      limits,
    });
    this.stopUpload(target.deckId);
    this.files.addFile(target.remotePath, file);
    void this.runUpload({
      target,
      controller: new AbortController(),
      progress: { sentBytes: 0, totalBytes: file.size, isWaitingForNetwork: false },
      error: null,
    });
  }

  /** Starts an upload, or continues one that has stopped. Never rejects. */
  async runUpload(upload: DeckUpload): Promise<void> {
    const { target, controller } = upload;
    let latestUpload = upload;
    const updateUpload = (changes: Partial<DeckUpload>) => {
      if (controller.signal.aborted) return;
      latestUpload = { ...latestUpload, ...changes };
      const uploads = new Map(this.uploadsByDeckId.value);
      this.uploadsByDeckId.value = uploads.set(target.deckId, latestUpload);
    };

    updateUpload({ error: null });
    try {
      await uploadDeckFile({
        functions: this.firebase.functions,
        mediaStore: this.mediaStore,
        target,
        localPath: target.remotePath,
        signal: controller.signal,
        onProgress: (progress) => updateUpload({ progress }),
      });
      if (!controller.signal.aborted) this.stopUpload(target.deckId);
    } catch (error) {
      updateUpload({ error });
    }
  }

  /** Drops the file that is being imported, and the deck too if it has no slides yet. */
  async cancelImport(deckId: string): Promise<void> {
    await callOperation(this.firebase.functions, cancelDeckImportOperation, { deckId });
    this.stopUpload(deckId);
  }

  private stopUpload(deckId: string): void {
    const uploads = new Map(this.uploadsByDeckId.value);
    const upload = uploads.get(deckId);
    if (!upload) return;
    upload.controller.abort();
    void this.mediaStore.cancel(upload.target.remotePath);
    this.files.removeFile(upload.target.remotePath);
    uploads.delete(deckId);
    this.uploadsByDeckId.value = uploads;
  }
}
