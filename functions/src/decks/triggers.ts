import { onSchedule } from 'firebase-functions/scheduler';
import { discardAbandonedUploads, failExpiredJobs, releaseRetiredRevisions } from './sweeps';

// convertDeck needs LibreOffice, so mediaFunctions.ts exports it.

export const sweepConversionJobs = onSchedule('every 1 minutes', () => failExpiredJobs(Date.now()));

export const sweepDeckFiles = onSchedule(
  { schedule: 'every 6 hours', timeoutSeconds: 540 },
  async () => {
    await discardAbandonedUploads(Date.now());
    await releaseRetiredRevisions(Date.now());
  },
);
