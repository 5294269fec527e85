import { collection, doc } from 'firebase/firestore';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useCurrentUser } from '../hooks/useCurrentUser';
import type { LocalRecordingStore } from '../services/recording/localRecordings';
import { RecordingController } from '../services/recording/RecordingController';
import { RecordingUploader } from '../services/recording/RecordingUploader';
import type { AppStore } from '../store/createAppStore';
import { useAppStore } from '../store/hooks';
import {
  addLocalRecording,
  removeLocalRecording,
  selectLocalRecordings,
  updateLocalRecording,
} from '../store/recordingsSlice';
import { useDependencies } from './DependenciesProvider';
import { useRequiredContext } from './useRequiredContext';

interface RecordingServices {
  controller: RecordingController;
  uploader: RecordingUploader;
  store: LocalRecordingStore;
  /** The session whose remote is open. That screen then reports slides and shows notices. */
  remoteSessionId: string | null;
  setRemoteSessionId(sessionId: string | null): void;
}

const RecordingContext = createContext<RecordingServices | null>(null);

function createLocalRecordingStore(appStore: AppStore, ownerId: string): LocalRecordingStore {
  return {
    listRecordings: () => selectLocalRecordings(appStore.getState(), ownerId),
    addRecording: (recording) => appStore.dispatch(addLocalRecording(recording)),
    updateRecording: (id, changes) => appStore.dispatch(updateLocalRecording({ id, ...changes })),
    removeRecording: (id) => appStore.dispatch(removeLocalRecording(id)),
  };
}

/** Mounted once per signed-in account, above the screens, so a recording outlives the remote. */
export function RecordingProvider({ children }: { children: ReactNode }) {
  const { audioRecorder, fileSystem, mediaStore, firebase } = useDependencies();
  const { i18n } = useTranslation();
  const { uid } = useCurrentUser();
  const appStore = useAppStore();
  const [remoteSessionId, setRemoteSessionId] = useState<string | null>(null);

  const [services] = useState(() => {
    const store = createLocalRecordingStore(appStore, uid);
    const { firestore, functions } = firebase;
    return {
      store,
      uploader: new RecordingUploader({ fileSystem, mediaStore, functions, store }),
      controller: new RecordingController({
        audioRecorder,
        fileSystem,
        store,
        createId: () => doc(collection(firestore, 'recordings')).id,
        getNotificationTitle: () => i18n.t('recording:notificationTitle'),
        isAppActive: () => AppState.currentState === 'active',
        logError: (error) => console.warn('Audio recorder failure', error),
      }),
    };
  });

  useEffect(() => {
    void services.controller.recoverAfterRestart();
    return () => void services.controller.pauseCapture();
  }, [services]);

  const value = useMemo(
    () => ({ ...services, remoteSessionId, setRemoteSessionId }),
    [services, remoteSessionId],
  );
  return <RecordingContext value={value}>{children}</RecordingContext>;
}

export function useRecordingServices(): RecordingServices {
  return useRequiredContext(RecordingContext, 'RecordingProvider');
}
