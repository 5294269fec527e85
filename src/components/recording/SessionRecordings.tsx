import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecordingList } from '../../hooks/useRecordings';
import { Card } from '../Card';
import { RecordingRow } from './RecordingRow';

/** The summary's link to each recording of the session. Draws nothing if there is none. */
export function SessionRecordings({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('recording');
  const { recordings } = useRecordingList('sessionId', sessionId);
  if (recordings.length === 0) return null;
  return (
    <Card style={styles.card}>
      {[...recordings].reverse().map((recording, index) => (
        <RecordingRow
          key={recording.id}
          recording={recording}
          title={recordings.length === 1 ? t('title') : t('numberedTitle', { number: index + 1 })}
          hasDivider={index < recordings.length - 1}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
