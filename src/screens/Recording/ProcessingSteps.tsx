import type { RecordingStatus } from '@cuelight/domain/recordings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { space } from '../../styles/designTokens';

const STEPS = ['record', 'upload', 'render'] as const;

const COMPLETED_STEP_COUNTS: Record<RecordingStatus, number> = {
  recording: 0,
  uploading: 1,
  rendering: 2,
  failed: 2,
  ready: 3,
};

const STEP_ICONS = {
  done: { name: 'check-circle', color: 'success' },
  current: { name: 'circle-slice-4', color: 'accent' },
  failed: { name: 'alert-circle', color: 'danger' },
  upcoming: { name: 'circle-outline', color: 'mutedBar' },
} as const;

interface ProcessingStepsProps {
  status: RecordingStatus;
  hasFailed: boolean;
}

function getStepState(stepIndex: number, { status, hasFailed }: ProcessingStepsProps) {
  const completedCount = COMPLETED_STEP_COUNTS[status];
  if (stepIndex < completedCount) return 'done';
  if (stepIndex > completedCount) return 'upcoming';
  return hasFailed ? 'failed' : 'current';
}

export function ProcessingSteps(props: ProcessingStepsProps) {
  const { t } = useTranslation('recording');
  return (
    <View style={styles.steps}>
      {STEPS.map((step, index) => {
        const state = getStepState(index, props);
        const name = t(`steps.${step}`);
        return (
          <View
            key={step}
            accessible
            aria-label={t(`steps.${state}`, { name })}
            style={styles.step}
          >
            <Icon {...STEP_ICONS[state]} size={22} />
            <AppText
              variant={state === 'current' ? 'bodyBold' : 'body'}
              color={state === 'upcoming' ? 'mutedText' : 'text'}
              style={styles.name}
            >
              {name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
