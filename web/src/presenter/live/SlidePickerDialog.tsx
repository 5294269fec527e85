import type { Slide } from '@cuelight/domain/decks';
import { mdiPresentation } from '@mdi/js';
import { useEffect, useRef } from 'preact/hooks';
import { Dialog } from '../../shared/components/Dialog';
import { formatNumber } from '../../shared/localization';
import { Thumbnail } from '../components/Thumbnail';
import { t } from '../translations';
import { useLiveSession } from './LiveSessionContext';

interface SlidePickerDialogProps {
  slides: Slide[];
  onPick: (slideIndex: number) => void;
  onClose: () => void;
}

export function SlidePickerDialog({ slides, onPick, onClose }: SlidePickerDialogProps) {
  const { slideIndex } = useLiveSession();
  const currentButtonRef = useRef<HTMLButtonElement>(null);
  useEffect(() => currentButtonRef.current?.focus(), []);

  return (
    <Dialog title={t('menu.goToSlide')} onClose={onClose}>
      <div class="slide-picker">
        {slides.map(({ index, imagePath }) => (
          <button
            key={index}
            ref={index === slideIndex ? currentButtonRef : null}
            class="caption"
            type="button"
            aria-label={t('slides.slideNumber', { slideNumber: index + 1 })}
            aria-current={index === slideIndex}
            onClick={() => {
              onPick(index);
              onClose();
            }}
          >
            <Thumbnail imagePath={imagePath} iconPath={mdiPresentation} />
            {formatNumber(index + 1)}
          </button>
        ))}
      </div>
    </Dialog>
  );
}
