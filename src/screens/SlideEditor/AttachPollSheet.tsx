import type { Poll } from '@cuelight/domain/polls';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { InlineError } from '../../components/InlineError';
import { PollRow } from '../../components/library/PollRow';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFirestoreMutation } from '../../hooks/useFirestoreMutation';
import { getNextOrder, movePolls } from '../../services/library/pollWrites';
import { space } from '../../styles/designTokens';

interface AttachPollSheetProps {
  isVisible: boolean;
  deckId: string;
  slideIndex: number;
  /** All the deck's polls. */
  polls: readonly Poll[];
  onClose: () => void;
}

export function AttachPollSheet({
  isVisible,
  deckId,
  slideIndex,
  polls,
  onClose,
}: AttachPollSheetProps) {
  const { t } = useTranslation('prepare');
  const getErrorMessage = useErrorMessage();
  const attachment = useFirestoreMutation(
    (firestore, { id }: Poll) =>
      movePolls(firestore, deckId, [
        { id, afterSlideIndex: slideIndex, order: getNextOrder(polls) },
      ]),
    { onSuccess: onClose },
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('slide.attachHeading')}
      isPadded={false}
      onClose={onClose}
      onHidden={attachment.reset}
    >
      <View style={styles.error}>
        <InlineError message={attachment.error && getErrorMessage(attachment.error)} />
      </View>
      {polls
        .filter((poll) => poll.afterSlideIndex !== slideIndex)
        .map((poll) => (
          <PollRow
            key={poll.id}
            poll={poll}
            isSlideShown
            hasChevron={false}
            isDisabled={attachment.isPending}
            onPress={() => attachment.mutate(poll)}
          />
        ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: space.lg },
});
