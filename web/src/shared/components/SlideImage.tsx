import { getSlideImageUrl } from '@cuelight/domain/mediaPaths';
import { getSlideImageSrcSet } from '@cuelight/domain/slideImageSources';
import { mdiImageOffOutline } from '@mdi/js';
import { useEffect, useState } from 'preact/hooks';
import { tCommon } from '../localization';
import { useEnvironment } from '../renderPage';
import { getRetryDelayMs } from '../retryDelay';
import { Icon } from './Icon';
import './SlideImage.css';

interface SlideImageProps {
  imagePath: string;
  alt: string;
  /** The `sizes` attribute: how wide the image is drawn. */
  sizes?: string;
}

/** Fits the whole slide into its parent, which sets the size. A failed download is retried. */
export function SlideImage({ imagePath, alt, sizes = '100vw' }: SlideImageProps) {
  const { mediaUrl } = useEnvironment();
  const [failure, setFailure] = useState<{ imagePath: string; count: number } | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const hasFailed = failure?.imagePath === imagePath;

  useEffect(() => {
    if (!failure) return undefined;
    const delayMs = getRetryDelayMs(failure.count);
    const timerId = setTimeout(() => setAttemptCount((count) => count + 1), delayMs);
    return () => clearTimeout(timerId);
  }, [failure]);

  return (
    <>
      <img
        key={attemptCount}
        class="slide-image"
        sizes={sizes}
        srcset={getSlideImageSrcSet(mediaUrl, imagePath)}
        src={getSlideImageUrl(mediaUrl, imagePath, 960)}
        alt={alt}
        draggable={false}
        hidden={hasFailed}
        onLoad={() => setFailure(null)}
        onError={() => setFailure({ imagePath, count: (failure?.count ?? 0) + 1 })}
      />
      {hasFailed && (
        <p class="slide-image slide-image--failed caption">
          <Icon path={mdiImageOffOutline} size={28} />
          {tCommon('slide.loadFailed')}
        </p>
      )}
    </>
  );
}

/** Downloads the file that a `SlideImage` with the same `sizes` will ask for. */
export function useSlidePrefetch(imagePath: string | null, sizes = '100vw'): void {
  const { mediaUrl } = useEnvironment();
  useEffect(() => {
    if (imagePath === null) return;
    const image = new Image();
    image.fetchPriority = 'low';
    image.sizes = sizes;
    image.srcset = getSlideImageSrcSet(mediaUrl, imagePath);
  }, [mediaUrl, imagePath, sizes]);
}
