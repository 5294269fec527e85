import type { PublicSlide } from '@cuelight/domain/decks';
import { AUDIENCE_SLIDE_SIZES } from '@cuelight/domain/slideImageSources';
import { mdiPauseCircleOutline } from '@mdi/js';
import type { ComponentChildren } from 'preact';
import { Icon } from '../../shared/components/Icon';
import { SlideImage } from '../../shared/components/SlideImage';
import { SlideVideo } from '../../shared/components/SlideVideo';
import { tCommon } from '../../shared/localization';
import { t } from '../translations';
import './slides.css';

export function getSlideLabel(slide: PublicSlide, pageCount: number): string {
  return tCommon('slide.position', { number: slide.index + 1, total: pageCount });
}

export function BlankScreen() {
  return (
    <p class="blank-screen" data-color-scheme="dark">
      <Icon path={mdiPauseCircleOutline} size={32} />
      {t('slides.blank')}
    </p>
  );
}

interface SlideFrameProps {
  slide: PublicSlide;
  pageCount: number;
  isBlank?: boolean;
  /** The toolbar under the slide. */
  children?: ComponentChildren;
}

export function SlideFrame({ slide, pageCount, isBlank, children }: SlideFrameProps) {
  return (
    <div style={{ '--slide-aspect-ratio': `${slide.width} / ${slide.height}` }}>
      <div class="slide-frame">
        {isBlank ? (
          <BlankScreen />
        ) : (
          <>
            <SlideImage
              imagePath={slide.imagePath}
              alt={getSlideLabel(slide, pageCount)}
              sizes={AUDIENCE_SLIDE_SIZES}
            />
            <p class="visually-hidden">{slide.text}</p>
            {slide.video && <SlideVideo key={slide.index} video={slide.video} />}
          </>
        )}
      </div>
      {children}
    </div>
  );
}
