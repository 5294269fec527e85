import type { OperationHandlers } from '../core/implementOperation';
import { deleteLead } from './deleteLead';
import { submitLead } from './submitLead';

export const operations: OperationHandlers = { presenter: [deleteLead], audience: [submitLead] };
