import type { Poll } from '@cuelight/domain/polls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useFirestoreMutation } from '../../hooks/useFirestoreMutation';
import { useModal } from '../../hooks/useModal';
import { usePollOrder } from '../../hooks/usePollOrder';
import { useAppNavigation } from '../../navigation/routes';
import { deletePoll, movePolls } from '../../services/library/pollWrites';
import type { Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { ConfirmationDialog } from '../ConfirmationDialog';
import { IconButton } from '../IconButton';
import { ReorderableList } from '../ReorderableList';
import { PollRow } from './PollRow';

interface PollListProps {
  pollSetId: string;
  /** Must be memoised. */
  polls: readonly Poll[];
  /** The polls follow different slides, which decide their order. */
  isSortedBySlide?: boolean;
}

/** Polls to edit, reorder, detach and delete. */
export function PollList({ pollSetId, polls, isSortedBySlide = false }: PollListProps) {
  const { t } = useTranslation(['prepare', 'common']);
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const { orderedPolls, movePoll } = usePollOrder(pollSetId, polls);
  const pollSheet = useModal<Poll>();
  const deleteDialog = useModal();
  const selectedPoll = pollSheet.subject;
  const isReorderable = !isSortedBySlide && orderedPolls.length > 1;

  const deletion = useFirestoreMutation(
    (firestore, poll: Poll) => deletePoll(firestore, pollSetId, poll.id),
    { onSuccess: deleteDialog.close },
  );
  const detachment = useFirestoreMutation(
    (firestore, poll: Poll) =>
      movePolls(firestore, pollSetId, [{ ...poll, afterSlideIndex: null }]),
    { onError: showError },
  );
  const editPoll = (poll: Poll) =>
    navigation.navigate('PollEditor', { pollSetId, pollId: poll.id });

  function getPollActions(poll: Poll): SheetAction[] {
    const actions: SheetAction[] = [
      { label: t('common:edit'), icon: 'pencil-outline', onPress: () => editPoll(poll) },
    ];
    if (poll.afterSlideIndex !== null) {
      actions.push({
        label: t('poll.detach'),
        description: t('poll.detachDescription'),
        icon: 'link-variant-off',
        onPress: () => detachment.mutate(poll),
      });
    }
    actions.push({
      label: t('poll.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteDialog.open(),
    });
    return actions;
  }

  const renderRow = (poll: Poll, index: number, handle: ReactNode) => (
    <View style={styles.row}>
      <PollRow
        poll={poll}
        isSlideShown={isSortedBySlide}
        onPress={() => editPoll(poll)}
        trailing={
          <>
            {isReorderable && handle}
            <IconButton
              icon="dots-horizontal"
              label={t('poll.actions', { number: index + 1 })}
              color="mutedText"
              size={20}
              onPress={() => pollSheet.open(poll)}
            />
          </>
        }
      />
    </View>
  );

  return (
    <>
      <ReorderableList
        items={orderedPolls}
        getKey={(poll) => poll.id}
        getHandleLabel={(index) => t('poll.reorder', { number: index + 1 })}
        renderRow={renderRow}
        onMove={movePoll}
      />
      {selectedPoll && (
        <>
          <ActionSheet
            isVisible={pollSheet.isVisible}
            title={selectedPoll.question}
            actions={getPollActions(selectedPoll)}
            onClose={pollSheet.close}
          />
          <ConfirmationDialog
            isVisible={deleteDialog.isVisible}
            title={t('poll.deleteHeading')}
            message={t('poll.deleteMessage', { question: selectedPoll.question })}
            confirmLabel={t('common:delete')}
            isDestructive
            isPending={deletion.isPending}
            error={deletion.error}
            onConfirm={() => deletion.mutate(selectedPoll)}
            onClose={deleteDialog.close}
            onHidden={deletion.reset}
          />
        </>
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // Opaque, so that a dragged row covers the rows that it passes.
    row: { backgroundColor: palette.page },
  });
