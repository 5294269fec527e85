import { slideSchema, type Slide } from '@cuelight/domain/decks';
import { mdiChevronLeft, mdiMonitorOff, mdiPlayCircleOutline, mdiViewGridOutline } from '@mdi/js';
import { useEffect, useState } from 'preact/hooks';
import { createSlidesQuery } from '../../../../src/services/library/libraryQueries';
import type { SessionRemote } from '../../../../src/services/live/SessionRemote';
import { Button, IconButton } from '../../shared/components/Button';
import { Icon } from '../../shared/components/Icon';
import { SlideImage, useSlidePrefetch } from '../../shared/components/SlideImage';
import { formatNumber, tCommon } from '../../shared/localization';
import { LoadingOrError } from '../components/LoadingOrError';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { useLiveQuery } from '../useLiveQuery';
import { useLiveSession } from './LiveSessionContext';
import { SlidePickerDialog } from './SlidePickerDialog';
import { SlideReactions } from './SlideReactions';
import { useSlideControls } from './useSlideControls';
import './slideConsole.css';

/** The current and the next slide use the same file, so the preview is also the prefetch. */
const SLIDE_SIZES = '60vw';

interface SlideConsoleProps {
  remote: SessionRemote;
  deckId: string;
  revisionId: string;
}

export function SlideConsole({ remote, deckId, revisionId }: SlideConsoleProps) {
  const { firestore } = usePresenter();
  const { session, slideIndex, isReconnecting } = useLiveSession();
  const { data: slides, error } = useLiveQuery(
    createSlidesQuery(firestore, deckId, revisionId),
    slideSchema,
  );
  useEffect(() => remote.setSlides(slides ?? []), [remote, slides]);
  useSlidePrefetch(slides?.[slideIndex + 2]?.imagePath ?? null, SLIDE_SIZES);
  const controls = useSlideControls(remote);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const slide = slides?.[slideIndex];
  if (!slides || !slide) {
    return (
      <section class="slide-console">
        <LoadingOrError error={error} />
      </section>
    );
  }
  const nextSlide = slides[slideIndex + 1];
  const label = tCommon('slide.position', { number: slideIndex + 1, total: session.pageCount });

  return (
    <section class="slide-console" aria-label={t('slides.label')}>
      <div class="slide-console__current" data-blank={session.isScreenBlank}>
        <SlideImage imagePath={slide.imagePath} alt={label} sizes={SLIDE_SIZES} />
        <p class="slide-console__blank-notice" role="status" data-color-scheme="dark">
          {session.isScreenBlank && t('slides.screenIsBlank')}
        </p>
      </div>
      <div class="slide-console__controls">
        <p class="slide-console__position" aria-live="polite">
          <span aria-hidden="true">
            {formatNumber(slideIndex + 1)} / {formatNumber(session.pageCount)}
          </span>
          <span class="visually-hidden">{label}</span>
        </p>
        <IconButton
          label={t('menu.goToSlide')}
          iconPath={mdiViewGridOutline}
          onClick={() => setIsPickerOpen(true)}
        />
        <IconButton
          label={t('menu.blankScreen')}
          iconPath={mdiMonitorOff}
          isPressed={session.isScreenBlank}
          disabled={isReconnecting}
          onClick={controls.toggleBlank}
        />
        {session.areReactionsEnabled && <SlideReactions />}
        <div class="slide-console__steps">
          <IconButton
            label={t('slides.previousSlide')}
            iconPath={mdiChevronLeft}
            disabled={slideIndex === 0}
            onClick={controls.previous}
          />
          <Button label={t('slides.nextSlide')} disabled={!nextSlide} onClick={controls.next}>
            {t('slides.next')}
          </Button>
        </div>
      </div>
      <SlideDetails slide={slide} nextSlide={nextSlide} />
      {isPickerOpen && (
        <SlidePickerDialog
          slides={slides}
          onPick={controls.moveTo}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </section>
  );
}

function SlideDetails({ slide, nextSlide }: { slide: Slide; nextSlide: Slide | undefined }) {
  return (
    <div class="slide-console__details">
      <div class="stack stack--tight">
        <h2 class="section-title">{t('slides.speakerNotes')}</h2>
        <section class="speaker-notes" aria-label={t('slides.speakerNotes')} tabIndex={0}>
          {slide.video && (
            <p class="speaker-notes__video caption">
              <Icon path={mdiPlayCircleOutline} size={18} />
              {t('slides.video', { title: slide.video.title })}
            </p>
          )}
          <p dir="auto" class={slide.speakerNotes ? '' : 'muted'}>
            {slide.speakerNotes || t('slides.noNotes')}
          </p>
        </section>
      </div>
      <div class="stack stack--tight">
        <h2 class="section-title">{t('slides.upNext')}</h2>
        <div class="slide-console__next caption">
          {nextSlide ? (
            <SlideImage
              imagePath={nextSlide.imagePath}
              alt={t('slides.nextPreview', { slideNumber: nextSlide.index + 1 })}
              sizes={SLIDE_SIZES}
            />
          ) : (
            t('slides.lastSlide')
          )}
        </div>
        <p class="slide-console__key-hint caption">{t('slides.keyHint')}</p>
      </div>
    </div>
  );
}
