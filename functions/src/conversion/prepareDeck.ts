import { join } from 'node:path';
import { withArchive } from './archive/readArchive';
import { writeArchive } from './archive/writeArchive';
import type { DeckContent } from './conversionTypes';
import { assertPageCount, reportErrorsAsCorrupt } from './DeckConversionError';
import type { BatchFile } from './exportToPdf';
import { readKeynote } from './keynote/readKeynote';
import { isOfficePackage, readPptx } from './pptx/readPptx';
import { prepareImages } from './prepareImages';

/**
 * Reads a PPTX or Keynote file and writes checked copies for LibreOffice, which never sees the
 * uploaded file itself.
 */
export function prepareDeck(
  inputPath: string,
  workDirectory: string,
): Promise<DeckContent & { batchFiles: BatchFile[] }> {
  return reportErrorsAsCorrupt(() =>
    withArchive(inputPath, async (archive) => {
      const readDeck = isOfficePackage(archive) ? readPptx : readKeynote;
      const { content, batches } = await readDeck(archive);
      assertPageCount(content.slides.length);
      const batchFiles: BatchFile[] = [];
      for (const [index, batch] of batches.entries()) {
        const deckPath = join(workDirectory, `batch-${index}.${content.sourceType}`);
        await writeArchive(prepareImages(batch.archive), deckPath);
        batchFiles.push({ deckPath, pageRange: batch.pageRange });
      }
      return { ...content, batchFiles };
    }),
  );
}
