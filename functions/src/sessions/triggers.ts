import { onSchedule } from 'firebase-functions/scheduler';
import { sweepSessions } from './sweepSessions';

export const sweepSessionsOnSchedule = onSchedule(
  { schedule: 'every 10 minutes', timeoutSeconds: 540 },
  sweepSessions,
);
