import { getServerTimeOperation } from '@cuelight/domain/operations/projector';
import { implementOperation, type OperationHandlers } from '../core/implementOperation';
import { createPairingCode, pairProjector, unpairProjectors } from './pairProjector';

const getServerTime = implementOperation(getServerTimeOperation, () =>
  Promise.resolve({ serverTimeMs: Date.now() }),
);

export const operations: OperationHandlers = {
  presenter: [pairProjector, unpairProjectors],
  audience: [createPairingCode, getServerTime],
};
