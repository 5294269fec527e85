import { getErrorCode } from '@cuelight/domain/errors';
import { getSharedRecordingOperation } from '@cuelight/domain/operations/recordings';
import type { SharedRecording } from '@cuelight/domain/recordings';
import { useRef, useState } from 'preact/hooks';
import type { FirebaseServices } from '../../../src/services/firebaseServices';
import { useEnvironment } from '../shared/renderPage';

/**
 * The recording that the page was served with, or null once it is no longer shared. Its video URL
 * expires; only renewing it loads the Firebase SDK.
 */
export function useSharedRecording(initialRecording: SharedRecording | null) {
  const environment = useEnvironment();
  const firebase = useRef<FirebaseServices | null>(null);
  const [recording, setRecording] = useState(initialRecording);

  async function renewVideoUrl(shareSlug: string): Promise<string | null> {
    const { callOperation } = await import('../../../src/services/callOperation');
    firebase.current ??= await environment.connectFirebase('audience');
    const { functions } = firebase.current;
    try {
      return (await callOperation(functions, getSharedRecordingOperation, { shareSlug })).videoUrl;
    } catch (error) {
      if (getErrorCode(error) !== 'notFound') throw error;
      setRecording(null);
      return null;
    }
  }

  return { recording, renewVideoUrl };
}
