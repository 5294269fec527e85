import type { OperationHandlers } from '../core/implementOperation';
import { refreshAudienceCount } from './audienceCounts';
import { createAudienceToken } from './createAudienceToken';
import { endSession } from './finishSession';
import { joinSession } from './joinSession';
import { startSession } from './startSession';

export const operations: OperationHandlers = {
  presenter: [startSession, endSession, refreshAudienceCount],
  audience: [joinSession],
  public: [createAudienceToken],
};
