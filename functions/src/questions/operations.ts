import type { OperationHandlers } from '../core/implementOperation';

export const operations: OperationHandlers = {};
