import type { OperationHandlers } from '../core/implementOperation';
import { deleteAccount } from './deleteAccount';

export const operations: OperationHandlers = { presenter: [deleteAccount] };
