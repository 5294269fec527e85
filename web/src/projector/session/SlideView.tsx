import type { PublicSlide } from '@cuelight/domain/decks';
import { SlideImage, useSlidePrefetch } from '../../shared/components/SlideImage';
import { SlideVideo } from '../../shared/components/SlideVideo';
import { tCommon } from '../../shared/localization';
import { JoinLine, JoinPanel } from './JoinInstructions';
import { useProjectedSession } from './ProjectorContext';
import { SLIDE_SIZES, useDecodedSlide } from './useDecodedSlide';

interface SlideViewProps {
  slide: PublicSlide;
  hasQrCode: boolean;
  autoPlay: boolean;
}

export function SlideView({ slide: currentSlide, hasQrCode, autoPlay }: SlideViewProps) {
  const { session } = useProjectedSession();
  const slide = useDecodedSlide(currentSlide);
  useSlidePrefetch(session.nextImagePath, SLIDE_SIZES);
  const label = tCommon('slide.position', { number: slide.index + 1, total: session.pageCount });

  return (
    <div class="slide-view" data-qr-code={hasQrCode}>
      <h1 class="visually-hidden">{session.title}</h1>
      <div class="slide-view__slide">
        <SlideImage imagePath={slide.imagePath} alt={label} sizes={SLIDE_SIZES} />
        <p class="visually-hidden">{slide.text}</p>
        {slide.video && <SlideVideo key={slide.index} video={slide.video} autoPlay={autoPlay} />}
      </div>
      {hasQrCode ? <JoinPanel /> : <JoinLine />}
    </div>
  );
}
