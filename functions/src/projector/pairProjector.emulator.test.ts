import { getProjectorPath } from '@cuelight/domain/firestorePaths';
import {
  createPairingCodeOperation,
  pairProjectorOperation,
  unpairProjectorsOperation,
} from '@cuelight/domain/operations/projector';
import { Timestamp } from 'firebase-admin/firestore';
import { doc, getDoc } from 'firebase/firestore';
import { expect, it } from 'vitest';
import { startLiveSession } from '../../../test/support/liveServer';
import { createAudienceClient } from '../../../test/support/participants';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { MAX_PAIRING_ATTEMPTS_PER_MINUTE } from './pairProjector';

async function createProjector() {
  const client = await createAudienceClient();
  const { pairingCode } = await client.call(createPairingCodeOperation, {});
  const getSessionId = async () =>
    (await getDoc(doc(client.firestore, getProjectorPath(client.uid)))).get('sessionId');
  return { pairingCode, getSessionId };
}

const pairWith = ({ presenter, sessionId }, pairingCode) =>
  presenter.call(pairProjectorOperation, { sessionId, pairingCode });

it('gives the projector the session until it is unpaired', async () => {
  const [talk, projector] = await Promise.all([startLiveSession(), createProjector()]);
  await pairWith(talk, projector.pairingCode.toLowerCase());
  expect(await projector.getSessionId()).toBe(talk.sessionId);
  await talk.presenter.call(unpairProjectorsOperation, { sessionId: talk.sessionId });
  expect(await projector.getSessionId()).toBeNull();
});

it('refuses a code that another session has used', async () => {
  const [talk, otherTalk, projector] = await Promise.all([
    startLiveSession(),
    startLiveSession(),
    createProjector(),
  ]);
  await pairWith(talk, projector.pairingCode);
  await expect(pairWith(otherTalk, projector.pairingCode)).rejects.toMatchObject({
    code: 'pairingCodeInvalid',
  });
});

it('refuses an expired code', async () => {
  const [talk, { pairingCode }] = await Promise.all([startLiveSession(), createProjector()]);
  await getAdminFirestore()
    .doc(`pairingCodes/${pairingCode}`)
    .update({ expiresAt: Timestamp.fromMillis(0) });
  await expect(pairWith(talk, pairingCode)).rejects.toMatchObject({ code: 'pairingCodeInvalid' });
});

it('limits the rate of attempts', async () => {
  const talk = await startLiveSession();
  for (let index = 0; index < MAX_PAIRING_ATTEMPTS_PER_MINUTE; index += 1) {
    await expect(pairWith(talk, 'wrong')).rejects.toMatchObject({ code: 'pairingCodeInvalid' });
  }
  await expect(pairWith(talk, 'wrong')).rejects.toMatchObject({ code: 'rateLimited' });
});
