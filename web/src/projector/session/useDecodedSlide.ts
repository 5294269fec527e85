import type { PublicSlide } from '@cuelight/domain/decks';
import { getSlideImageSrcSet } from '@cuelight/domain/slideImageSources';
import { useEffect, useState } from 'preact/hooks';
import { useEnvironment } from '../../shared/renderPage';

/** Selects the largest file at every window size, so going full screen downloads nothing. */
export const SLIDE_SIZES = '1920px';
const RETRY_DELAY_MS = 2_000;

/**
 * `slide` once its image is ready to paint, and the previous slide until then. The room sees no
 * flash between slides, and no error while a download is retried.
 */
export function useDecodedSlide(slide: PublicSlide): PublicSlide {
  const { mediaUrl } = useEnvironment();
  const [decodedSlide, setDecodedSlide] = useState(slide);

  useEffect(() => {
    let isCurrent = true;

    function decodeImage() {
      if (!isCurrent) return;
      const image = new Image();
      image.sizes = SLIDE_SIZES;
      image.srcset = getSlideImageSrcSet(mediaUrl, slide.imagePath);
      image.decode().then(
        () => isCurrent && setDecodedSlide(slide),
        () => setTimeout(decodeImage, RETRY_DELAY_MS),
      );
    }

    decodeImage();
    return () => {
      isCurrent = false;
    };
  }, [mediaUrl, slide]);

  return decodedSlide;
}
