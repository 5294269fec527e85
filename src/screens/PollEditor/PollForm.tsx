import { MAX_POLL_QUESTION_LENGTH } from '@cuelight/domain/limits';
import type { Poll, PollDefinition } from '@cuelight/domain/polls';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFirestoreMutation } from '../../hooks/useFirestoreMutation';
import { useAppNavigation } from '../../navigation/routes';
import { createDocumentId } from '../../services/createDocumentId';
import { getNextOrder, savePoll } from '../../services/library/pollWrites';
import { space } from '../../styles/designTokens';
import { AnswerFields } from './AnswerFields';
import { changeType } from './pollDraft';
import { PollSettings } from './PollSettings';
import { PollTypePicker } from './PollTypePicker';
import { SlideField } from './SlideField';
import { usePollForm } from './usePollForm';

interface PollFormProps {
  pollSetId: string;
  /** Absent for a new poll. */
  poll: Poll | undefined;
  /** All the polls of the set. */
  polls: readonly Poll[];
  initialSlideIndex: number | null;
}

export function PollForm({ pollSetId, poll, polls, initialSlideIndex }: PollFormProps) {
  const { t } = useTranslation('prepare');
  const { firebase } = useDependencies();
  const { uid } = useCurrentUser();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const form = usePollForm(poll);
  const [pollId] = useState(() => poll?.id ?? createDocumentId(firebase.firestore));
  const [afterSlideIndex, setAfterSlideIndex] = useState(initialSlideIndex);

  const saving = useFirestoreMutation((firestore, definition: PollDefinition) =>
    savePoll(firestore, pollSetId, {
      ...definition,
      id: pollId,
      ownerId: uid,
      afterSlideIndex,
      order: poll?.afterSlideIndex === afterSlideIndex ? poll.order : getNextOrder(polls),
    }),
  );

  useEffect(() => {
    if (saving.isSuccess) {
      navigation.goBack();
    }
  }, [saving.isSuccess, navigation]);

  const isEdited = form.isDirty || afterSlideIndex !== initialSlideIndex;
  const saveFailure =
    saving.error && t('poll.saveFailed', { reason: getErrorMessage(saving.error) });

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t(poll ? 'poll.editHeading' : 'poll.newHeading')} />
          <OfflineBanner message={t('poll.offline')} />
        </>
      }
      footer={
        <>
          <InlineError
            message={Object.keys(form.errors).length > 0 ? t('poll.hasErrors') : saveFailure}
          />
          <Button
            label={t('poll.save')}
            isLoading={saving.isPending || saving.isSuccess}
            onPress={() => void form.handleSubmit((definition) => saving.mutate(definition))()}
          />
        </>
      }
      isScrollable
      testID="poll-editor-screen"
    >
      <View style={styles.fields}>
        <PollTypePicker
          value={form.draft.type}
          onChange={(type) => form.updateDraft(changeType(form.draft, type))}
        />
        <FormTextField
          control={form.control}
          name="question"
          label={t('poll.question')}
          labelStyle="section"
          placeholder={t('poll.questionPlaceholder')}
          characterLimit={MAX_POLL_QUESTION_LENGTH}
          invalidMessage={
            form.errors.question?.message === 'tooLong'
              ? t('poll.tooLong', { maxLength: MAX_POLL_QUESTION_LENGTH })
              : t('poll.questionRequired')
          }
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.question}
        />
        <AnswerFields form={form} />
      </View>
      <PollSettings form={form} />
      <SlideField
        pollSetId={pollSetId}
        afterSlideIndex={afterSlideIndex}
        onChange={setAfterSlideIndex}
      />
      <UnsavedChangesGuard hasUnsavedChanges={isEdited && !saving.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xs },
  question: { fontWeight: '600' },
});
