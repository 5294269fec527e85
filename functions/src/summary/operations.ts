import type { OperationHandlers } from '../core/implementOperation';
import { submitFeedback } from './feedback';
import { exportCsv, getSessionSummary, listNamedResponses } from './readResults';

export const operations: OperationHandlers = {
  presenter: [getSessionSummary, listNamedResponses, exportCsv],
  audience: [submitFeedback],
};
