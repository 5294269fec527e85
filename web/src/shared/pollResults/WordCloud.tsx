import type { PollResults } from '@cuelight/domain/pollRuns';
import { useEffect, useState } from 'preact/hooks';
import { tCommon } from '../localization';
import {
  CLOUD_FONT,
  CLOUD_HEIGHT,
  CLOUD_WIDTH,
  layOutWordCloud,
  type Cloud,
} from './layOutWordCloud';

export function WordCloud({ terms }: { terms: PollResults['terms'] }) {
  const [cloud, setCloud] = useState<Cloud | null>(null);
  useEffect(() => setCloud((previousCloud) => layOutWordCloud(terms, previousCloud)), [terms]);

  return (
    <div class="word-cloud">
      <svg
        viewBox={`${-CLOUD_WIDTH / 2} ${-CLOUD_HEIGHT / 2} ${CLOUD_WIDTH} ${CLOUD_HEIGHT}`}
        font-family={CLOUD_FONT.font}
        font-weight={CLOUD_FONT.weight}
        aria-hidden="true"
      >
        {cloud && (
          <g style={{ transform: cloud.transform }}>
            {cloud.words.map(({ term, label, fontSize, colorIndex, x, y }) => (
              <text
                key={term}
                class={`word-cloud__color-${colorIndex}`}
                style={{ fontSize: `${fontSize}px`, transform: `translate(${x}px, ${y}px)` }}
              >
                {label}
              </text>
            ))}
          </g>
        )}
      </svg>
      <ul class="visually-hidden" aria-label={tCommon('poll.wordCloud')}>
        {terms.map(({ text, count }) => (
          <li key={text}>
            {text}: {tCommon('poll.answerCount', { count })}
          </li>
        ))}
      </ul>
    </div>
  );
}
