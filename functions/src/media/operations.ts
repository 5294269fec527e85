import type { OperationHandlers } from '../core/implementOperation';
import { authorizeDownload, authorizeUpload, deleteUploadedFile } from './mediaAccess';

export const operations: OperationHandlers = {
  presenter: [authorizeUpload, authorizeDownload, deleteUploadedFile],
};
