import { MAX_OPEN_ANSWER_LENGTH } from '@cuelight/domain/limits';
import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { SectionHeader } from '../../components/SectionHeader';
import { useValidationMessage } from '../../hooks/useErrorMessage';
import { radius, sizes, space } from '../../styles/designTokens';
import { CorrectChoiceToggle } from './CorrectChoiceToggle';
import { OptionFields } from './OptionFields';
import { toggleCorrectChoice } from './pollDraft';
import type { PollFormState } from './usePollForm';

/** The part of the form that depends on the poll's type. */
export function AnswerFields({ form }: { form: PollFormState }) {
  switch (form.draft.type) {
    case 'multi':
      return (
        <ChoiceSection form={form}>
          <OptionFields form={form} />
        </ChoiceSection>
      );
    case 'truefalse':
      return (
        <ChoiceSection form={form}>
          <TrueFalseOptions form={form} />
        </ChoiceSection>
      );
    case 'open':
      return <OpenAnswerFields form={form} />;
    case 'rating':
      return <RatingScale />;
  }
}

function ChoiceSection({ form, children }: { form: PollFormState; children: ReactNode }) {
  const { t } = useTranslation('prepare');
  const getValidationMessage = useValidationMessage();
  const quizIssue = form.errors.quiz?.correctChoices;
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('poll.options')}
        isInset={false}
        trailing={
          form.draft.quiz && (
            <AppText variant="caption" color="mutedText" align="right" style={styles.hint}>
              {t('quiz.markCorrect')}
            </AppText>
          )
        }
      />
      <InlineError message={quizIssue && getValidationMessage(quizIssue.message)} />
      {children}
    </View>
  );
}

function TrueFalseOptions({ form: { draft, updateDraft } }: { form: PollFormState }) {
  const { t } = useTranslation('prepare');
  return [t('poll.true'), t('poll.false')].map((answer, index) => (
    <Card key={answer} variant="filled" style={styles.fixedOption}>
      <AppText style={styles.fixedOptionLabel}>{answer}</AppText>
      {draft.quiz && (
        <CorrectChoiceToggle
          label={t('quiz.answerIsCorrect', { answer })}
          isCorrect={draft.quiz.correctChoices.includes(index)}
          onPress={() => updateDraft(toggleCorrectChoice(draft, index))}
        />
      )}
    </Card>
  ));
}

function OpenAnswerFields({ form: { draft, updateDraft } }: { form: PollFormState }) {
  const { t } = useTranslation('prepare');
  return (
    <View style={styles.section}>
      <SectionHeader title={t('poll.showAs')} isInset={false} />
      <ChipGroup
        label={t('poll.showAs')}
        options={[
          { value: 'list', label: t('poll.list') },
          { value: 'wordCloud', label: t('poll.wordCloud') },
        ]}
        value={draft.isWordCloud ? 'wordCloud' : 'list'}
        onChange={(value) => updateDraft({ isWordCloud: value === 'wordCloud' })}
      />
      <AppText variant="caption" color="mutedText">
        {draft.isWordCloud
          ? t('poll.wordCloudHint')
          : t('poll.listHint', { maxLength: MAX_OPEN_ANSWER_LENGTH })}
      </AppText>
    </View>
  );
}

function RatingScale() {
  const { t } = useTranslation('prepare');
  return (
    <Card variant="filled" style={styles.rating}>
      <View style={styles.stars}>
        {POLL_TYPE_TRAITS.rating.fixedOptions?.map((rating) => (
          <Icon key={rating} name="star" size={32} color="accent" />
        ))}
      </View>
      <AppText variant="caption" color="mutedText" align="center">
        {t('poll.ratingHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  hint: { maxWidth: '65%' },
  fixedOption: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.controlHeight,
    paddingVertical: 0,
    paddingEnd: 0,
    borderRadius: radius.md,
  },
  fixedOptionLabel: { flex: 1 },
  rating: { gap: space.sm },
  stars: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
