import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccountData } from './deleteAccountData';
import {
  deleteExpiredDocuments,
  deleteIdleAudienceAccounts,
  resumeAccountDeletions,
} from './sweeps';

const LONG_JOB_OPTIONS = { timeoutSeconds: 540, memory: '512MiB' } as const;

// sweepAccountDeletions repeats a run that fails.
export const deleteClosedAccount = onDocumentUpdated(
  { document: 'accountDeletions/{uid}', ...LONG_JOB_OPTIONS },
  async ({ data, params }) => {
    if (data?.before.get('isClosed') === false) await deleteAccountData(params.uid);
  },
);

export const sweepAccountDeletions = onSchedule(
  { schedule: 'every 15 minutes', ...LONG_JOB_OPTIONS },
  resumeAccountDeletions,
);

export const sweepExpiredDocuments = onSchedule(
  { schedule: 'every 60 minutes', ...LONG_JOB_OPTIONS },
  deleteExpiredDocuments,
);

export const sweepAudienceAccounts = onSchedule(
  { schedule: 'every day 03:00', ...LONG_JOB_OPTIONS },
  deleteIdleAudienceAccounts,
);
