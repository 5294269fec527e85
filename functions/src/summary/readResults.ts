import { OperationError } from '@cuelight/domain/errors';
import {
  exportCsvOperation,
  getSessionSummaryOperation,
  listNamedResponsesOperation,
} from '@cuelight/domain/operations/summaries';
import { getPlanLimits } from '../core/getPlanLimits';
import { implementOperation } from '../core/implementOperation';
import { getRun } from '../polls/runDocuments';
import { getOwnedSession } from '../sessions/sessionLookup';
import { buildSummary } from './buildSummary';
import { readNamedResponses } from './namedResponses';

export const getSessionSummary = implementOperation(
  getSessionSummaryOperation,
  async ({ sessionId }, caller) => buildSummary(await getOwnedSession(sessionId, caller.uid)),
);

export const listNamedResponses = implementOperation(
  listNamedResponsesOperation,
  async ({ sessionId, runId }, caller) => {
    await getOwnedSession(sessionId, caller.uid);
    return { responses: await readNamedResponses(sessionId, await getRun(sessionId, runId)) };
  },
);

export const exportCsv = implementOperation(
  exportCsvOperation,
  async ({ kind, sessionId, language }, caller) => {
    const session = sessionId === null ? null : await getOwnedSession(sessionId, caller.uid);
    const { canExportCsv } = await getPlanLimits(caller.uid);
    if (!canExportCsv) throw new OperationError('proPlanRequired', 'canExportCsv is false');
    const { buildCsvFile } = await import('./csv/buildCsvFile');
    return buildCsvFile(caller.uid, session, kind, language);
  },
);
