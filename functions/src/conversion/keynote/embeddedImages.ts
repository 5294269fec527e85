import { type Archive, readPart } from '../archive/readArchive';

const FIRST_SLIDE_PREVIEWS = ['preview.jpg', 'QuickLook/Thumbnail.jpg'];

/** Returns the best image that Keynote stored of a slide: the first also has a larger preview. */
export async function readEmbeddedImage(
  archive: Archive,
  thumbnailNames: string[],
  isFirstSlide: boolean,
): Promise<Buffer | null> {
  const [largest] = [...thumbnailNames, ...(isFirstSlide ? FIRST_SLIDE_PREVIEWS : [])]
    .flatMap((name) => archive.get(name) ?? [])
    .sort((first, second) => second.byteCount - first.byteCount);
  return largest ? readPart(archive, largest.name) : null;
}
