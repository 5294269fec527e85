import { useTranslation } from 'react-i18next';

import { useOpenRecording } from '../../hooks/useRecorder';
import { Banner } from '../Banner';

/** End session pauses the recording. If ending then fails, the presenter must learn of the pause. */
export function PausedRecordingBanner({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('recording');
  if (useOpenRecording(sessionId)?.phase !== 'paused') return null;
  return <Banner isRounded icon="pause" message={t('pausedForEnding')} />;
}
