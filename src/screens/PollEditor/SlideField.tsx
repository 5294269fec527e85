import { useTranslation } from 'react-i18next';

import { SlidePickerSheet } from '../../components/library/SlidePickerSheet';
import { ListRow } from '../../components/ListRow';
import { useDeck } from '../../hooks/useDecks';
import { useModal } from '../../hooks/useModal';

interface SlideFieldProps {
  pollSetId: string;
  afterSlideIndex: number | null;
  onChange: (afterSlideIndex: number | null) => void;
}

/** Which slide the poll follows. Renders nothing for a poll set without a deck. */
export function SlideField({ pollSetId, afterSlideIndex, onChange }: SlideFieldProps) {
  const { t } = useTranslation('prepare');
  const deck = useDeck(pollSetId).data;
  const picker = useModal();
  if (!deck) {
    return null;
  }
  return (
    <>
      <ListRow
        title={t('poll.slide')}
        value={
          afterSlideIndex === null
            ? t('poll.noSlide')
            : t('poll.afterSlide', { number: afterSlideIndex + 1 })
        }
        onPress={() => picker.open()}
      />
      <SlidePickerSheet
        isVisible={picker.isVisible}
        deck={deck}
        selectedIndex={afterSlideIndex}
        onSelect={onChange}
        onClose={picker.close}
      />
    </>
  );
}
