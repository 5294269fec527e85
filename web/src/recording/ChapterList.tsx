import { formatClock } from '@cuelight/domain/formatClock';
import type { SharedRecording } from '@cuelight/domain/recordings';
import { t } from './translations';

interface ChapterListProps {
  chapters: SharedRecording['chapters'];
  currentIndex: number;
  onSelect: (atMs: number) => void;
}

export function ChapterList({ chapters, currentIndex, onSelect }: ChapterListProps) {
  return (
    <nav class="chapters" aria-labelledby="chapters-heading">
      <h2 id="chapters-heading">{t('chapters')}</h2>
      <ol class="plain-list">
        {chapters.map(({ atMs, slideIndex, title, thumbnailUrl }, index) => {
          const slideName = t('slideNumber', { number: slideIndex + 1 });
          return (
            <li key={atMs}>
              <button
                class="chapter"
                type="button"
                aria-current={index === currentIndex}
                onClick={() => onSelect(atMs)}
              >
                <img src={thumbnailUrl} alt="" loading="lazy" />
                <span class="stack stack--tight">
                  <span class="chapter__title" dir="auto">
                    {title || slideName}
                  </span>
                  <span class="caption tabular">
                    {formatClock(atMs)} · {slideName}
                  </span>
                </span>
              </button>
            </li>
          );
        })}
      </ol>
    </nav>
  );
}
