import { OperationError } from '@cuelight/domain/errors';
import { timestampSchema } from '@cuelight/domain/fields';
import { getProjectorPath } from '@cuelight/domain/firestorePaths';
import { PROJECTOR_PAIRING_TIMEOUT_MS } from '@cuelight/domain/limits';
import {
  createPairingCodeOperation,
  pairProjectorOperation,
  unpairProjectorsOperation,
} from '@cuelight/domain/operations/projector';
import { Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { findDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { generateUnusedCode } from '../sessions/generateUnusedCode';
import { assertSessionIsLive, getOwnedSession } from '../sessions/sessionLookup';

export const MAX_PAIRING_ATTEMPTS_PER_MINUTE = 10;
const PROJECTOR_LIFETIME_MS = 7 * 24 * 60 * 60_000;

const pairingCodeSchema = z.object({
  id: z.string(),
  projectorId: z.string(),
  sessionId: z.string().nullable(),
  expiresAt: timestampSchema,
});

const getPairingCodePath = (code: string) => `pairingCodes/${code}`;

function buildProjector(sessionId: string | null) {
  return { sessionId, expiresAt: Timestamp.fromMillis(Date.now() + PROJECTOR_LIFETIME_MS) };
}

export const createPairingCode = implementOperation(
  createPairingCodeOperation,
  (_input, caller) => {
    const firestore = getAdminFirestore();
    return firestore.runTransaction(async (transaction) => {
      const pairingCode = await generateUnusedCode(transaction, getPairingCodePath);
      const serverTimeMs = Date.now();
      const expiresAt = serverTimeMs + PROJECTOR_PAIRING_TIMEOUT_MS;
      transaction.create(firestore.doc(getPairingCodePath(pairingCode)), {
        projectorId: caller.uid,
        sessionId: null,
        expiresAt: Timestamp.fromMillis(expiresAt),
      });
      transaction.set(firestore.doc(getProjectorPath(caller.uid)), buildProjector(null));
      return { pairingCode, expiresAt, serverTimeMs };
    });
  },
);

export const pairProjector = implementOperation(
  pairProjectorOperation,
  async ({ sessionId, pairingCode }, caller) => {
    assertSessionIsLive(await getOwnedSession(sessionId, caller.uid));
    await consumeRateLimit({
      key: `pairProjector/${caller.uid}`,
      maxRequestCount: MAX_PAIRING_ATTEMPTS_PER_MINUTE,
      windowMs: 60_000,
    });

    const firestore = getAdminFirestore();
    await firestore.runTransaction(async (transaction) => {
      const pairing =
        pairingCode &&
        (await findDocument(pairingCodeSchema, getPairingCodePath(pairingCode), transaction));
      // The same session may use its code again, so that a retry succeeds.
      if (
        !pairing ||
        pairing.expiresAt <= Date.now() ||
        (pairing.sessionId ?? sessionId) !== sessionId
      ) {
        throw new OperationError(
          'pairingCodeInvalid',
          `pairingCode ${pairingCode} is unknown, used or expired`,
        );
      }
      transaction.update(firestore.doc(getPairingCodePath(pairing.id)), { sessionId });
      transaction.set(
        firestore.doc(getProjectorPath(pairing.projectorId)),
        buildProjector(sessionId),
      );
    });
    return {};
  },
);

export const unpairProjectors = implementOperation(
  unpairProjectorsOperation,
  async ({ sessionId }, caller) => {
    await getOwnedSession(sessionId, caller.uid);
    const projectors = await getAdminFirestore()
      .collection('projectors')
      .where('sessionId', '==', sessionId)
      .get();
    await Promise.all(
      projectors.docs.map((projector) => projector.ref.update({ sessionId: null })),
    );
    return {};
  },
);
