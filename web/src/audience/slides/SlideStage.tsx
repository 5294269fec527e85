import type { PublicSlide } from '@cuelight/domain/decks';
import { AUDIENCE_SLIDE_SIZES } from '@cuelight/domain/slideImageSources';
import { mdiChevronLeft, mdiChevronRight, mdiFullscreen } from '@mdi/js';
import { useEffect, useState } from 'preact/hooks';
import { IconButton } from '../../shared/components/Button';
import { FieldError } from '../../shared/components/Fields';
import { useSlidePrefetch } from '../../shared/components/SlideImage';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';
import { FullScreenViewer } from './FullScreenViewer';
import { ReactionButtons } from './ReactionButtons';
import { getSlideLabel, SlideFrame } from './SlideFrame';
import type { SlidePaging } from './useSlidePaging';

interface SlideStageProps {
  slide: PublicSlide;
  paging: SlidePaging;
}

function PagingControls({ slide, paging }: SlideStageProps) {
  const { pageCount, isScreenBlank } = useLiveSession().session;
  return (
    <div class="paging">
      <IconButton
        label={t('slides.previous')}
        iconPath={mdiChevronLeft}
        disabled={slide.index === 0 || isScreenBlank}
        onClick={paging.showPreviousSlide}
      />
      <span class="paging__label">{getSlideLabel(slide, pageCount)}</span>
      <span class="paging__short-label" aria-hidden="true">
        {slide.index + 1}/{pageCount}
      </span>
      {!paging.isLive && (
        <>
          <IconButton
            label={t('slides.next')}
            iconPath={mdiChevronRight}
            disabled={isScreenBlank}
            onClick={paging.showNextSlide}
          />
          <button class="back-to-live" type="button" onClick={paging.showLiveSlide}>
            <span>{t('slides.backToLive')}</span>
          </button>
        </>
      )}
    </div>
  );
}

export function SlideStage({ slide, paging }: SlideStageProps) {
  const { session, admission } = useLiveSession();
  const { pageCount, isScreenBlank } = session;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const latestRunId = session.runs[0]?.id;
  const canReact =
    session.areReactionsEnabled && paging.isLive && !isScreenBlank && !admission.isBlocked;

  useSlidePrefetch(session.nextImagePath, AUDIENCE_SLIDE_SIZES);
  // Full screen would hide a new poll.
  useEffect(() => {
    if (latestRunId) setIsFullScreen(false);
  }, [latestRunId]);

  return (
    <SlideFrame slide={slide} pageCount={pageCount} isBlank={isScreenBlank}>
      <div class="slide-toolbar">
        <PagingControls slide={slide} paging={paging} />
        {canReact && <ReactionButtons slideIndex={slide.index} />}
        <IconButton
          label={t('slides.fullScreen')}
          iconPath={mdiFullscreen}
          onClick={() => setIsFullScreen(true)}
        />
        <FieldError message={paging.errorMessage} />
      </div>
      {isFullScreen && (
        <FullScreenViewer
          slide={slide}
          pageCount={pageCount}
          isBlank={isScreenBlank}
          onClose={() => setIsFullScreen(false)}
        >
          <PagingControls slide={slide} paging={paging} />
        </FullScreenViewer>
      )}
    </SlideFrame>
  );
}
