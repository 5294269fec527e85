import {
  createAudienceTokenOperation,
  joinSessionOperation,
  refreshAudienceCountOperation,
  setParticipantBlockedOperation,
} from '@cuelight/domain/operations/sessions';
import { getAudienceMetricsPath } from '@cuelight/domain/firestorePaths';
import { FieldValue } from 'firebase-admin/firestore';
import { getAdditionalUserInfo, signInWithCustomToken } from 'firebase/auth';
import { describe, expect, it } from 'vitest';
import { createClient } from '../../../test/support/clients';
import {
  createAudienceCaller,
  expirePresence,
  getAudienceMetrics,
  startLiveSession,
  updateSessionAsServer,
} from '../../../test/support/liveServer';
import { endSession } from '../../../test/support/sessions';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { countPresentParticipants } from './audienceCounts';
import { AUDIENCE_TOKENS_PER_SEAT, createAudienceToken } from './createAudienceToken';
import { joinSession } from './joinSession';
import { findParticipant } from './presence';
import { getSessionCollection } from './sessionLookup';

const joinAs = (uid, { code }, displayName) =>
  joinSession.run({ code, displayName }, createAudienceCaller(uid));

async function startSessionWithLimit(audienceLimit) {
  const liveSession = await startLiveSession();
  await updateSessionAsServer(liveSession.session, { audienceLimit });
  return liveSession;
}

describe('joinSession', () => {
  it('admits by a code in lower case with a dash', async () => {
    const { session, sessionId } = await startLiveSession();
    const code = ` ${session.code.slice(0, 3)}-${session.code.slice(3)} `.toLowerCase();
    expect(await joinAs('first', { code })).toMatchObject({ sessionId });
  });

  it('refuses text that is no code', async () => {
    await expect(joinAs('first', { code: 'hello' })).rejects.toMatchObject({ code: 'unknownCode' });
  });

  it('refuses the code of an ended session', async () => {
    const { presenter, session } = await startLiveSession();
    await endSession(presenter, session);
    await expect(joinAs('first', session)).rejects.toMatchObject({ code: 'sessionEnded' });
  });

  it('refuses a joiner without the required student id', async () => {
    const { session } = await startLiveSession({ settings: { identityRequirement: 'studentId' } });
    await expect(joinAs('first', session, ' ')).rejects.toMatchObject({ code: 'identityRequired' });
  });

  it('does not take an earlier name for a student id that is required later', async () => {
    const { session } = await startLiveSession();
    await joinAs('first', session, 'Sam');
    await updateSessionAsServer(session, { identityRequirement: 'studentId' });
    await expect(joinAs('first', session)).rejects.toMatchObject({ code: 'identityRequired' });
  });

  it('asks for a student id only once', async () => {
    const { session } = await startLiveSession({ settings: { identityRequirement: 'studentId' } });
    await joinAs('first', session, '00412345');
    expect(await joinAs('first', session)).toMatchObject({ displayName: '00412345' });
  });

  it('keeps the name on a rejoin after presence has expired', async () => {
    const { session } = await startLiveSession();
    await joinAs('first', session, 'Sam');
    await expirePresence(session, 'first');
    expect(await joinAs('first', session)).toMatchObject({ displayName: 'Sam' });
  });

  it('admits a joiner although the audience count cannot be stored', async () => {
    const { session, sessionId } = await startLiveSession();
    await getAdminFirestore()
      .doc(getAudienceMetricsPath(sessionId))
      .set({ peakAudience: 'invalid' });
    expect(await joinAs('first', session)).toMatchObject({ sessionId });
  });

  it('keeps a block on a rejoin', async () => {
    const { presenter, session, sessionId } = await startLiveSession();
    await joinAs('first', session);
    await presenter.call(setParticipantBlockedOperation, {
      sessionId,
      participantId: 'first',
      isBlocked: true,
    });
    expect(await joinAs('first', session)).toMatchObject({ isBlocked: true });
  });
});

describe('the audience limit', () => {
  it('admits exactly audienceLimit of more concurrent joiners', async () => {
    const { session, sessionId } = await startSessionWithLimit(50);
    const outcomes = await Promise.allSettled(
      Array.from({ length: 70 }, (_, index) => joinAs(`joiner-${index}`, session)),
    );
    const errorCodes = outcomes.flatMap((outcome) => outcome.reason?.code ?? []);
    expect(errorCodes).toEqual(Array(20).fill('sessionFull'));
    expect(await countPresentParticipants(sessionId)).toBe(50);
  });

  it('lets someone who is present reload in a full room', async () => {
    const { session, sessionId } = await startSessionWithLimit(1);
    await joinAs('first', session);
    expect(await joinAs('first', session)).toMatchObject({ sessionId });
  });

  it('refuses the retry of a joiner whose instance died before undoing its write', async () => {
    const { session, sessionId } = await startSessionWithLimit(1);
    await joinAs('first', session);
    const now = FieldValue.serverTimestamp();
    await getSessionCollection(sessionId, 'participants').doc('second').set({
      displayName: null,
      isBlocked: false,
      joinedAt: now,
      admittedAt: now,
      lastSeenAt: now,
    });
    await expect(joinAs('second', session)).rejects.toMatchObject({ code: 'sessionFull' });
  });

  it('gives the seat of someone who left to the next joiner', async () => {
    const { session, sessionId } = await startSessionWithLimit(1);
    await joinAs('first', session);
    await expirePresence(session, 'first');
    expect(await joinAs('second', session)).toMatchObject({ sessionId });
  });

  it('keeps the record of a returning participant who is refused', async () => {
    const { session, sessionId } = await startSessionWithLimit(1);
    await joinAs('first', session, 'Sam');
    await expirePresence(session, 'first');
    await joinAs('second', session);
    await expect(joinAs('first', session)).rejects.toMatchObject({ code: 'sessionFull' });
    expect(await findParticipant(sessionId, 'first')).toMatchObject({
      displayName: 'Sam',
      lastSeenAt: 0,
    });
  });

  it('tells the presenter how many people are waiting', async () => {
    const { presenter, session, sessionId } = await startSessionWithLimit(1);
    await joinAs('first', session);
    await expect(joinAs('second', session)).rejects.toMatchObject({ code: 'sessionFull' });
    await presenter.call(refreshAudienceCountOperation, { sessionId });
    expect(await getAudienceMetrics(session)).toMatchObject({ audienceCount: 1, waitingCount: 1 });
  });
});

it('lowers the audience count but not the peak when someone leaves', async () => {
  const { presenter, session, sessionId } = await startLiveSession();
  await Promise.all([joinAs('first', session), joinAs('second', session)]);
  await expirePresence(session, 'first');
  await presenter.call(refreshAudienceCountOperation, { sessionId });
  expect(await getAudienceMetrics(session)).toMatchObject({ audienceCount: 1, peakAudience: 2 });
});

describe('createAudienceToken', () => {
  it('gives an identity that can join', async () => {
    const { session, sessionId } = await startLiveSession();
    const client = createClient();
    const { customToken } = await client.call(createAudienceTokenOperation, { code: session.code });
    await signInWithCustomToken(client.auth, customToken);
    expect(await client.call(joinSessionOperation, { code: session.code })).toMatchObject({
      sessionId,
    });
  });

  it("creates the account itself, so that signing in is no sign-up from the venue's address", async () => {
    const { session } = await startLiveSession();
    const client = createClient();
    const { customToken } = await client.call(createAudienceTokenOperation, { code: session.code });
    const credential = await signInWithCustomToken(client.auth, customToken);
    expect(getAdditionalUserInfo(credential)?.isNewUser).toBe(false);
  });

  it('stops after a bounded number of tokens for one session', async () => {
    const { session } = await startSessionWithLimit(1);
    const requestToken = () =>
      createAudienceToken.run({ code: session.code }, createAudienceCaller());
    for (let index = 0; index < AUDIENCE_TOKENS_PER_SEAT; index += 1) await requestToken();
    await expect(requestToken()).rejects.toMatchObject({ code: 'rateLimited' });
  });
});
