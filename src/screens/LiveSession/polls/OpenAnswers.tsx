import { setOpenAnswerHiddenOperation } from '@cuelight/domain/operations/polls';
import type { OpenAnswer } from '@cuelight/domain/pollRuns';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { LoadingOrError } from '../../../components/LoadingOrError';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useOperationMutation } from '../../../hooks/useOperationMutation';
import { useOpenAnswers } from '../../../hooks/usePollRuns';
import { radius, space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { LIVE_OPERATION_TIMEOUT_MS } from '../../../services/live/operationTimeout';
import { useStableOrder } from '../useStableOrder';

const NEWEST_ANSWER_COUNT = 3;
export const ANSWER_PAGE_SIZE = 100;
const ANSWER_GAP = 6;
const NO_ANSWERS: OpenAnswer[] = [];

interface RunReference {
  sessionId: string;
  runId: string;
}

export function NewestAnswers({ sessionId, runId }: RunReference) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const answers = useOpenAnswers(sessionId, runId, NEWEST_ANSWER_COUNT);
  const { items, touchProps } = useStableOrder(answers.items ?? NO_ANSWERS);

  return (
    <View {...touchProps} style={styles.list}>
      {items.length === 0 && <AppText color="mutedText">{t('results.noAnswers')}</AppText>}
      {items.map((answer) => (
        <AnswerRow key={answer.id} sessionId={sessionId} runId={runId} answer={answer} />
      ))}
    </View>
  );
}

export function AllAnswersButton({ question, ...run }: RunReference & { question: string }) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon="format-list-bulleted"
        label={t('answers.viewAll')}
        onPress={() => setIsVisible(true)}
        style={styles.viewAllButton}
      />
      <BottomSheet
        isVisible={isVisible}
        title={question}
        isScrollable={false}
        onClose={() => setIsVisible(false)}
      >
        <AnswerList {...run} />
      </BottomSheet>
    </>
  );
}

function AnswerSeparator() {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.separator} />;
}

function AnswerList({ sessionId, runId }: RunReference) {
  const answers = useOpenAnswers(sessionId, runId, ANSWER_PAGE_SIZE);
  const { items, touchProps, dragProps } = useStableOrder(answers.items ?? NO_ANSWERS);

  if (!answers.items) {
    return <LoadingOrError error={answers.error} onRetry={answers.retry} />;
  }
  return (
    <FlatList
      {...touchProps}
      {...dragProps}
      data={items}
      keyExtractor={(answer) => answer.id}
      ItemSeparatorComponent={AnswerSeparator}
      onEndReached={answers.loadMore}
      testID="answer-list"
      renderItem={({ item }) => <AnswerRow sessionId={sessionId} runId={runId} answer={item} />}
    />
  );
}

const AnswerRow = memo(function AnswerRow({
  answer,
  ...run
}: RunReference & { answer: OpenAnswer }) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const setHidden = useOperationMutation(setOpenAnswerHiddenOperation, {
    timeoutMs: LIVE_OPERATION_TIMEOUT_MS,
  });
  const details = [answer.displayName, answer.isHidden && t('answers.hidden')].filter(Boolean);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText color={answer.isHidden ? 'mutedText' : 'text'}>{answer.text}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="mutedText">
            {details.join(' · ')}
          </AppText>
        )}
        <InlineError message={setHidden.error && getErrorMessage(setHidden.error)} />
      </View>
      <IconButton
        icon={answer.isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={`${t(answer.isHidden ? 'answers.show' : 'answers.hide')}: ${answer.text}`}
        size={20}
        color={answer.isHidden ? 'accent' : 'mutedText'}
        isDisabled={setHidden.isPending}
        onPress={() =>
          setHidden.mutate({ ...run, answerId: answer.id, isHidden: !answer.isHidden })
        }
      />
    </View>
  );
});

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    list: { gap: ANSWER_GAP },
    separator: { height: ANSWER_GAP },
    viewAllButton: { alignSelf: 'center' },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: space.md,
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    text: { flex: 1, paddingVertical: space.sm },
  });
