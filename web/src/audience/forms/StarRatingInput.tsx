import { FEEDBACK_RATINGS } from '@cuelight/domain/limits';
import { mdiStar, mdiStarOutline } from '@mdi/js';
import { useId } from 'preact/hooks';
import { Icon } from '../../shared/components/Icon';
import { tCommon } from '../../shared/localization';
import './StarRatingInput.css';

interface StarRatingInputProps {
  label: string;
  rating: number | null;
  onChange: (rating: number) => void;
}

export function StarRatingInput({ label, rating, onChange }: StarRatingInputProps) {
  const groupName = useId();
  return (
    <div class="star-rating" role="radiogroup" aria-label={label}>
      {FEEDBACK_RATINGS.map((count) => {
        const isFilled = rating !== null && count <= rating;
        return (
          <label key={count} data-filled={isFilled}>
            <input
              class="covering-input"
              type="radio"
              name={groupName}
              aria-label={tCommon('poll.stars', { count })}
              checked={count === rating}
              onChange={() => onChange(count)}
            />
            <Icon path={isFilled ? mdiStar : mdiStarOutline} size={32} />
            <span aria-hidden="true">{count}</span>
          </label>
        );
      })}
    </div>
  );
}
