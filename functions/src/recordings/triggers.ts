import { onSchedule } from 'firebase-functions/scheduler';
import { failStalledRenders, queryRenderingRecordings } from './renderRequests';

// renderRecording needs ffmpeg, so mediaFunctions.ts exports it.

export { recordingPage } from './recordingPage';

export const sweepRenders = onSchedule('every 2 minutes', async () =>
  failStalledRenders(await queryRenderingRecordings(), Date.now()),
);
