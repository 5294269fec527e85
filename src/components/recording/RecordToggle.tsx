import type { Session } from '@cuelight/domain/sessions';
import { useState } from 'react';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useRecordingServices } from '../../contexts/RecordingProvider';
import { useErrorToast } from '../../hooks/useErrorToast';
import {
  useOpenRecording,
  usePhoneRegistration,
  useRecorderNotice,
  useRemoteSlideLogging,
} from '../../hooks/useRecorder';
import { useAppNavigation } from '../../navigation/routes';
import type { RecordedSession } from '../../services/recording/RecordingController';
import { RecorderDialog, type RecorderDialogKind } from './RecorderDialog';
import { RecorderSheet } from './RecorderSheet';
import { OpenRecordingPill, StartRecordingPill } from './RecordPill';

interface RecordToggleProps {
  session: RecordedSession & Pick<Session, 'canRecord'>;
  /** The slide on this phone, which is ahead of the session's while offline. */
  slideIndex: number;
}

/** The remote's record button, with its sheet and dialogs. It also logs the slide timeline. */
export function RecordToggle({ session, slideIndex }: RecordToggleProps) {
  const navigation = useAppNavigation();
  const { haptics, microphonePermission } = useDependencies();
  const { controller } = useRecordingServices();
  const showErrorToast = useErrorToast();
  const recording = useOpenRecording(session.id);
  const notice = useRecorderNotice();
  const [refusal, setRefusal] = useState<RecorderDialogKind | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useRemoteSlideLogging(session.id, slideIndex);
  usePhoneRegistration(session);

  const isOwnNotice = notice?.sessionId === session.id;
  const dialogKind = refusal ?? (isOwnNotice && notice.kind !== 'limitNear' ? notice.kind : null);
  if (isSheetVisible && (dialogKind !== null || !recording)) setIsSheetVisible(false);

  async function startCapture() {
    if (!session.canRecord) return setRefusal('proRequired');
    const permission = await microphonePermission.request();
    if (permission === 'unavailable') return setRefusal('microphoneUnavailable');
    if (permission !== 'granted') return setRefusal('microphoneDenied');
    haptics.play('impact');
    await controller.startCapture(session);
  }

  const handleStart = () => void startCapture().catch(showErrorToast);

  function closeDialog() {
    setRefusal(null);
    if (isOwnNotice) controller.notice.setValue(null);
  }

  function handleDialogAction(kind: RecorderDialogKind) {
    if (kind === 'proRequired') navigation.navigate('Paywall', { reason: 'recording' });
    else if (kind === 'microphoneDenied') microphonePermission.openSettings().catch(showErrorToast);
    else handleStart();
  }

  return (
    <>
      {recording ? (
        <OpenRecordingPill recording={recording} onPress={() => setIsSheetVisible(true)} />
      ) : (
        <StartRecordingPill onPress={handleStart} />
      )}
      <RecorderSheet
        recording={recording}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPause={() => void controller.pauseCapture()}
        onResume={handleStart}
        onFinish={() => void controller.finishRecording(session.id)}
      />
      <RecorderDialog kind={dialogKind} onClose={closeDialog} onConfirm={handleDialogAction} />
    </>
  );
}
