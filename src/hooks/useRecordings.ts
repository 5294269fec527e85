import { getRecordingUrl } from '@cuelight/domain/links';
import {
  deleteRecordingOperation,
  requestRenderOperation,
  shareRecordingOperation,
} from '@cuelight/domain/operations/recordings';
import { getRecordingPath, recordingSchema, type Recording } from '@cuelight/domain/recordings';
import { useMutation, useQuery } from '@tanstack/react-query';
import { collection, query, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { useRecordingServices } from '../contexts/RecordingProvider';
import { callOperation } from '../services/callOperation';
import { isOpen } from '../services/recording/localRecordings';
import { mergeRecordings, type RecordingOverview } from '../services/recording/recordingOverviews';
import { useCurrentUser } from './useCurrentUser';
import { useErrorToast } from './useErrorToast';
import { useLiveDocument } from './useLiveDocument';
import { useLiveQuery } from './useLiveQuery';
import { useLocalRecordings } from './useLocalRecordings';

/** Recordings of one deck or session. Those on this phone are listed without a network too. */
export function useRecordingList(field: 'deckId' | 'sessionId', value: string) {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  const localRecordings = useLocalRecordings();
  const { data, ...subscription } = useLiveQuery(
    query(
      collection(firestore, 'recordings'),
      where('ownerId', '==', uid),
      where(field, '==', value),
    ),
    recordingSchema,
  );
  const recordings = useMemo(() => {
    const matchingRecordings = localRecordings.filter((recording) => recording[field] === value);
    return mergeRecordings(matchingRecordings, data ?? []);
  }, [localRecordings, data, field, value]);
  return { ...subscription, recordings };
}

export function useRecording(recordingId: string) {
  const localRecordings = useLocalRecordings().filter(({ id }) => id === recordingId);
  const { data, ...subscription } = useLiveDocument(getRecordingPath(recordingId), recordingSchema);
  const [recording] = mergeRecordings(localRecordings, data ? [data] : []);
  return { ...subscription, recording };
}

/** The URL is signed and expires, so it is not kept beyond the screen that plays it. */
export function useVideoUrlQuery(videoPath: string) {
  const { mediaStore } = useDependencies();
  return useQuery({
    queryKey: ['videoUrl', videoPath],
    queryFn: () => mediaStore.getUrl(videoPath),
    gcTime: 0,
    // A refetch would change the URL and restart the video.
    staleTime: Infinity,
  });
}

/** Makes the link if there is none, then opens the share sheet. */
export function useShareRecordingMutation({ id, title, shareSlug }: Recording) {
  const { firebase, shareSheet, webUrl } = useDependencies();
  const createSlug = () =>
    callOperation(firebase.functions, shareRecordingOperation, { recordingId: id });
  return useMutation({
    mutationFn: async () => {
      const slug = shareSlug ?? (await createSlug()).shareSlug;
      await shareSheet.shareLink({ url: getRecordingUrl(webUrl, slug), title });
    },
    onError: useErrorToast(),
  });
}

/** With the audio at hand it also sends again whatever the server lacks. */
export function useRetryRecordingMutation({ id, local }: RecordingOverview) {
  const { functions } = useDependencies().firebase;
  const { uploader, store } = useRecordingServices();
  return useMutation({
    mutationFn: async () => {
      if (!local) await callOperation(functions, requestRenderOperation, { recordingId: id });
      else if (local.phase === 'uploaded') store.updateRecording(id, { phase: 'submitted' });
      else void uploader.uploadRecording(local);
    },
    onError: useErrorToast(),
  });
}

export function useDeleteRecordingMutation() {
  const { functions } = useDependencies().firebase;
  const { controller, uploader } = useRecordingServices();
  return useMutation({
    mutationFn: async ({ id, local }: Pick<RecordingOverview, 'id' | 'local'>) => {
      if (local?.phase === 'capturing') await controller.pauseCapture();
      if (!local || !isOpen(local)) {
        await callOperation(functions, deleteRecordingOperation, { recordingId: id });
      }
      if (local) await uploader.deleteLocalAudio(local);
    },
  });
}
