import { onDocumentCreated } from 'firebase-functions/firestore';
import { CONVERT_DECK_TIMEOUT_SECONDS, runConversionJob } from './runConversionJob';

export const convertDeck = onDocumentCreated(
  {
    document: 'conversionJobs/{jobId}',
    retry: true,
    memory: '2GiB',
    cpu: 2,
    concurrency: 1,
    timeoutSeconds: CONVERT_DECK_TIMEOUT_SECONDS,
  },
  (event) => runConversionJob(event.params.jobId),
);
