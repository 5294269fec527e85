import * as z from 'zod';
import { mediaPathSchema } from '../mediaTokens';
import { defineOperation, emptySchema } from './defineOperation';

const pathInputSchema = z.object({ path: mediaPathSchema });

/** `token` is null if the media server already has the whole file. */
export const authorizeUploadOperation = defineOperation({
  name: 'authorizeUpload',
  access: 'presenter',
  input: pathInputSchema.extend({ size: z.int().min(1) }),
  output: z.object({ token: z.string().nullable() }),
});

export const authorizeDownloadOperation = defineOperation({
  name: 'authorizeDownload',
  access: 'presenter',
  input: pathInputSchema,
  output: z.object({ token: z.string() }),
});

/** A file can be deleted only while it could also be uploaded again. */
export const deleteUploadedFileOperation = defineOperation({
  name: 'deleteUploadedFile',
  access: 'presenter',
  input: pathInputSchema,
  output: emptySchema,
});
