/** Throws an `OperationError` unless the deck or recording `documentId` awaits this upload. */
export type UploadAuthorizer = (upload: {
  ownerId: string;
  documentId: string;
  path: string;
  size: number;
}) => Promise<void>;
