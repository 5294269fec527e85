import { OperationError } from '@cuelight/domain/errors';
import { createAudienceTokenOperation } from '@cuelight/domain/operations/sessions';
import { countDocuments } from '../core/documents';
import { getAdminAuth } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { assertSessionIsLive, getSessionByCode, getSessionCollection } from './sessionLookup';

/** People come and go, so a session needs more identities than it has seats. */
export const AUDIENCE_TOKENS_PER_SEAT = 3;

export const createAudienceToken = implementOperation(
  createAudienceTokenOperation,
  async ({ code }) => {
    const session = await getSessionByCode(code);
    assertSessionIsLive(session);

    const tokens = getSessionCollection(session.id, 'audienceTokens');
    const maxTokenCount = session.audienceLimit * AUDIENCE_TOKENS_PER_SEAT;
    if ((await countDocuments(tokens)) >= maxTokenCount) {
      throw new OperationError('rateLimited', `Session has issued ${maxTokenCount} tokens`);
    }
    const { id: tokenId } = await tokens.add({});
    // Otherwise the browser's sign-in would create the account, from the address that is over its
    // sign-up quota. The Admin SDK has no such quota.
    const { uid } = await getAdminAuth().createUser({ uid: `audience-${tokenId}` });
    return { customToken: await getAdminAuth().createCustomToken(uid) };
  },
);
