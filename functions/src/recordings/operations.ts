import type { OperationHandlers } from '../core/implementOperation';
import { deleteRecording, hasRecording } from './deleteRecording';
import { requestRender } from './renderRequests';
import { getSharedRecording } from './sharedRecordings';
import { shareRecording, stopSharingRecording } from './shareRecording';
import { submitRecording } from './submitRecording';

export const operations: OperationHandlers = {
  presenter: [
    submitRecording,
    requestRender,
    hasRecording,
    shareRecording,
    stopSharingRecording,
    deleteRecording,
  ],
  public: [getSharedRecording],
};
