import { join } from 'node:path';
import { withArchive } from './archive/readArchive';
import { writeArchive } from './archive/writeArchive';
import type { DeckContent } from './conversionTypes';
import { assertPageCount, reportErrorsAsCorrupt } from './DeckConversionError';
import { readKeynote } from './keynote/readKeynote';
import { isOfficePackage, readPptx } from './pptx/readPptx';

/**
 * Reads a PPTX or Keynote file and writes a checked copy for LibreOffice, which never sees the
 * uploaded file itself.
 */
export function prepareDeck(
  inputPath: string,
  workDirectory: string,
): Promise<DeckContent & { deckPath: string }> {
  return reportErrorsAsCorrupt(() =>
    withArchive(inputPath, async (archive) => {
      const content = await (isOfficePackage(archive) ? readPptx(archive) : readKeynote(archive));
      assertPageCount(content.slides.length);
      const deckPath = join(workDirectory, `deck.${content.sourceType}`);
      await writeArchive(archive, deckPath);
      return { ...content, deckPath };
    }),
  );
}
