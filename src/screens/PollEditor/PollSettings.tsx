import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatters } from '../../hooks/useFormatters';
import { space } from '../../styles/designTokens';
import type { PollFormState } from './usePollForm';

const TIME_LIMITS_SECONDS = [10, 20, 30, 60, 120, 300];

export function PollSettings({ form: { draft, updateDraft } }: { form: PollFormState }) {
  const { t } = useTranslation('prepare');
  const { formatDuration } = useFormatters();
  const traits = POLL_TYPE_TRAITS[draft.type];
  const quiz = traits.canBeQuiz ? draft.quiz : null;
  const namedDescription = draft.hasAnonymousResults ? undefined : t('poll.namedDescription');

  return (
    <>
      {traits.canBeQuiz && (
        <SwitchRow
          label={t('quiz.label')}
          description={t('quiz.description')}
          value={quiz !== null}
          onValueChange={(isQuiz) =>
            updateDraft({ quiz: isQuiz ? { correctChoices: [], timeLimitSeconds: null } : null })
          }
        />
      )}
      {quiz && (
        <View style={styles.quiz}>
          <Banner
            isRounded
            icon="account-eye-outline"
            title={t('quiz.showsNames')}
            message={t('quiz.showsNamesMessage')}
          />
          <SectionHeader title={t('quiz.timeLimit')} isInset={false} style={styles.timeLimit} />
          <ChipGroup<number | null>
            label={t('quiz.timeLimit')}
            options={[
              { value: null, label: t('quiz.noTimeLimit') },
              ...TIME_LIMITS_SECONDS.map((value) => ({
                value,
                label: formatDuration(value * 1000),
              })),
            ]}
            value={quiz.timeLimitSeconds}
            onChange={(timeLimitSeconds) => updateDraft({ quiz: { ...quiz, timeLimitSeconds } })}
          />
        </View>
      )}
      {traits.canAllowMultiple && (
        <SwitchRow
          label={t('poll.allowMultiple')}
          description={quiz && draft.allowMultiple ? t('quiz.needsAllCorrect') : undefined}
          value={draft.allowMultiple}
          onValueChange={(allowMultiple) => updateDraft({ allowMultiple })}
        />
      )}
      <SwitchRow
        label={t('poll.anonymous')}
        description={quiz ? t('quiz.neverAnonymous') : namedDescription}
        value={!quiz && draft.hasAnonymousResults}
        isDisabled={quiz !== null}
        onValueChange={(hasAnonymousResults) => updateDraft({ hasAnonymousResults })}
      />
      <SwitchRow
        label={t('poll.showResults')}
        description={quiz && draft.showResultsToAudience ? t('quiz.resultsAtReveal') : undefined}
        value={draft.showResultsToAudience}
        onValueChange={(showResultsToAudience) => updateDraft({ showResultsToAudience })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quiz: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  timeLimit: { paddingTop: space.md },
});
