import * as z from 'zod';
import { idSchema } from '../fields';
import { audioSegmentListSchema, sharedRecordingSchema, shareSlugSchema } from '../recordings';
import { defineOperation, emptySchema } from './defineOperation';

const recordingIdInputSchema = z.object({ recordingId: idSchema });

/** Creates the recording as `uploading`. A repeat with the same `recordingId` changes nothing. */
export const submitRecordingOperation = defineOperation({
  name: 'submitRecording',
  access: 'presenter',
  input: recordingIdInputSchema.extend({
    sessionId: idSchema,
    /** By the phone's clock. The server keeps it within the session's own times. */
    recordedAtMs: z.int(),
    segments: audioSegmentListSchema,
  }),
  output: emptySchema,
});

/** Follows the upload of the last segment, and is also Retry. Ignored while rendering or ready. */
export const requestRenderOperation = defineOperation({
  name: 'requestRender',
  access: 'presenter',
  input: recordingIdInputSchema,
  output: emptySchema,
});

/** A listener can lag behind a submission, so the phone asks before it deletes its audio. */
export const hasRecordingOperation = defineOperation({
  name: 'hasRecording',
  access: 'presenter',
  input: recordingIdInputSchema,
  output: z.object({ exists: z.boolean() }),
});

/** Returns the existing slug if the recording is already shared. */
export const shareRecordingOperation = defineOperation({
  name: 'shareRecording',
  access: 'presenter',
  input: recordingIdInputSchema,
  output: z.object({ shareSlug: shareSlugSchema }),
});

/** The slug is never used again: sharing later makes a new one. */
export const stopSharingRecordingOperation = defineOperation({
  name: 'stopSharingRecording',
  access: 'presenter',
  input: recordingIdInputSchema,
  output: emptySchema,
});

/** Accepts a recording that does not exist. */
export const deleteRecordingOperation = defineOperation({
  name: 'deleteRecording',
  access: 'presenter',
  input: recordingIdInputSchema,
  output: emptySchema,
});

export const getSharedRecordingOperation = defineOperation({
  name: 'getSharedRecording',
  access: 'public',
  input: z.object({ shareSlug: shareSlugSchema }),
  output: sharedRecordingSchema,
});
