import { slideSchema, type Slide } from '@cuelight/domain/decks';
import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod';

import type { FileSystem } from '../device/FileSystem';
import type { MediaStore } from '../media/MediaStore';

export const REMOTE_IMAGE_WIDTH = 960;

const SLIDE_LIST_FILE_NAME = 'slides.json';
/** One bad image must not hold up the rest, but this many mean a network or disk fault. */
const MAX_FAILED_DOWNLOAD_COUNT = 3;

export interface SavedRevision {
  slides: Slide[];
  /** By slide index. An image that has not been downloaded yet has no entry. */
  imageUris: Map<number, string>;
}

function getImageFileName(slide: Slide): string {
  return `${slide.index}.webp`;
}

/** Keeps revisions on the device, a directory each, so that a talk needs no network. */
export class SlideCache {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly mediaStore: Pick<MediaStore, 'getImageUrl'>,
    private readonly directory: string,
  ) {}

  /** Resolves to `null` if the revision is not saved. */
  async readRevision(revisionId: string): Promise<SavedRevision | null> {
    const fileNames = await this.listFileNames(revisionId);
    if (!fileNames.has(SLIDE_LIST_FILE_NAME)) {
      return null;
    }
    const json = await this.fileSystem.readTextFile(this.getPath(revisionId, SLIDE_LIST_FILE_NAME));
    const slides = z.array(slideSchema).parse(JSON.parse(json));
    const uriEntries = await Promise.all(
      slides
        .filter((slide) => fileNames.has(getImageFileName(slide)))
        .map(async (slide) => {
          const path = this.getPath(revisionId, getImageFileName(slide));
          return [slide.index, await this.fileSystem.getFileUri(path)] as const;
        }),
    );
    return { slides, imageUris: new Map(uriEntries) };
  }

  /** Saves the list, then each image that is missing. After a failure, call it again to continue. */
  async saveRevision(
    revisionId: string,
    slides: readonly Slide[],
    signal?: AbortSignal,
  ): Promise<void> {
    await this.fileSystem.createDirectory(`${this.directory}/${revisionId}`);
    await this.writeAtomically(this.getPath(revisionId, SLIDE_LIST_FILE_NAME), (path) =>
      this.fileSystem.writeTextFile(path, JSON.stringify(slides)),
    );

    const fileNames = await this.listFileNames(revisionId);
    const errors: unknown[] = [];
    for (const slide of slides.filter((candidate) => !fileNames.has(getImageFileName(candidate)))) {
      if (signal?.aborted || errors.length >= MAX_FAILED_DOWNLOAD_COUNT) {
        break;
      }
      const url = this.mediaStore.getImageUrl(slide.imagePath, REMOTE_IMAGE_WIDTH);
      await this.writeAtomically(this.getPath(revisionId, getImageFileName(slide)), (path) =>
        this.fileSystem.downloadFile({ url, destinationPath: path, signal }),
      ).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  async deleteRevisionsExcept(keptRevisionIds: readonly string[]): Promise<void> {
    const entries = await this.fileSystem.listDirectory(this.directory);
    await Promise.all(
      entries
        .filter((entry) => !keptRevisionIds.includes(entry.name))
        .map((entry) => this.fileSystem.deletePath(entry.path)),
    );
  }

  private getPath(revisionId: string, fileName: string): string {
    return `${this.directory}/${revisionId}/${fileName}`;
  }

  private async listFileNames(revisionId: string): Promise<Set<string>> {
    const entries = await this.fileSystem.listDirectory(`${this.directory}/${revisionId}`);
    return new Set(entries.map((entry) => entry.name));
  }

  /** A kill during `writeFile` must not leave a truncated file at `path`. */
  private async writeAtomically(path: string, writeFile: (path: string) => Promise<void>) {
    const partialPath = `${path}.${nanoid(8)}.partial`;
    await writeFile(partialPath);
    await this.fileSystem.moveFile(partialPath, path);
  }
}
