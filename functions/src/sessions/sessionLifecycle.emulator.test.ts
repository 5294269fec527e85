import { SESSION_IDLE_TIMEOUT_MS } from '@cuelight/domain/limits';
import { getDeckDirectory } from '@cuelight/domain/mediaPaths';
import { Timestamp } from 'firebase-admin/firestore';
import { doc, getDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { createReadyDeck } from '../../../test/support/decks';
import {
  startLiveSession,
  startSessionWithOpenPoll,
  storeResponses,
  updateSessionAsServer,
} from '../../../test/support/liveServer';
import { answerPoll, joinSession } from '../../../test/support/participants';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createPresenter, setPlan } from '../../../test/support/presenters';
import { endSession, getSession, startSession } from '../../../test/support/sessions';
import { startTalk, storeQuestions } from '../../../test/support/talks';
import { deleteMediaPrefix } from '../media/mediaClient';
import { getRun } from '../polls/runDocuments';
import { finalizeSession } from './finishSession';
import { raiseSessionLimits } from './raiseSessionLimits';
import { sweepSessions } from './sweepSessions';

const IDLE_TIME = Timestamp.fromMillis(Date.now() - SESSION_IDLE_TIMEOUT_MS - 1_000);

async function startSurvey() {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  await createPoll(presenter, pollSetId, { question: 'First' });
  await createPoll(presenter, pollSetId, { question: 'Second', type: 'rating' });
  return startSession(presenter, pollSetId, { mode: 'survey' });
}

describe('startSession', () => {
  it('shows the first slide without its speaker notes', async () => {
    const presenter = await createPresenter();
    const { deckId, slides } = await createReadyDeck(presenter, { pageCount: 2 });
    const { sessionId } = await startSession(presenter, deckId);
    const { slide } = (await getDoc(doc(presenter.firestore, 'sessions', sessionId))).data();
    expect(slide.imagePath).toBe(slides[0].imagePath);
    expect(slide).not.toHaveProperty('speakerNotes');
  });

  it('gives two phones that start together the same session', async () => {
    const presenter = await createPresenter();
    const pollSetId = await createPollSet(presenter);
    const [first, second] = await Promise.all([
      startSession(presenter, pollSetId),
      startSession(presenter, pollSetId),
    ]);
    expect(second).toEqual(first);
  });

  it("refuses another presenter's poll set", async () => {
    const { pollSetId } = await startLiveSession();
    await expect(startSession(await createPresenter(), pollSetId)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('opens every poll of a survey, in order', async () => {
    const { runs } = await getSession(await startSurvey());
    expect(runs).toMatchObject([
      { question: 'First', state: 'open' },
      { question: 'Second', state: 'open' },
    ]);
  });

  it('refuses a survey without polls', async () => {
    await expect(startLiveSession({ mode: 'survey' })).rejects.toMatchObject({
      code: 'pollSetEmpty',
    });
  });
});

describe('plan limits of a session', () => {
  it('rise at once after an upgrade', async () => {
    const presenter = await createPresenter();
    const session = await startSession(presenter, await createPollSet(presenter));
    expect(await getSession(session)).toMatchObject({ audienceLimit: 50, canRecord: false });
    await setPlan(presenter, 'pro');
    await raiseSessionLimits(presenter.uid);
    expect(await getSession(session)).toMatchObject({ audienceLimit: 1_000, canRecord: true });
  });

  it('stay when Pro expires', async () => {
    const { presenter, session } = await startLiveSession();
    await setPlan(presenter, 'free');
    await raiseSessionLimits(presenter.uid);
    expect(await getSession(session)).toMatchObject({ audienceLimit: 1_000, canRecord: true });
  });
});

describe('endSession', () => {
  it('copies the peak audience to the session', async () => {
    const { presenter, session } = await startLiveSession();
    await joinSession(session);
    await endSession(presenter, session);
    expect(await getSession(session)).toMatchObject({ status: 'ended', peakAudience: 1 });
  });

  it('counts exactly the answers that were accepted while it ran', async () => {
    const { presenter, session, sessionId, runId } = await startSessionWithOpenPoll();
    const participants = await Promise.all(Array.from({ length: 6 }, () => joinSession(session)));
    await answerPoll(participants[0], runId, [0]);
    const [, ...outcomes] = await Promise.allSettled([
      endSession(presenter, session),
      ...participants.slice(1).map((participant) => answerPoll(participant, runId, [0])),
    ]);
    const acceptedCount = 1 + outcomes.filter(({ status }) => status === 'fulfilled').length;
    await expect
      .poll(() => getRun(sessionId, runId))
      .toMatchObject({ state: 'closed', responseCount: acceptedCount });
  });

  it('keeps the correct choices of a quiz that was never revealed from the audience', async () => {
    const quiz = { correctChoices: [1], timeLimitSeconds: null };
    const { presenter, session } = await startSessionWithOpenPoll({ quiz });
    await endSession(presenter, session);
    expect((await getSession(session)).runs).toMatchObject([
      { correctChoices: null, areResultsShown: false },
    ]);
  });

  it('is finalized without a cover when the image of its first slide is gone', async () => {
    const talk = await startTalk();
    await deleteMediaPrefix(getDeckDirectory(talk.presenter.uid, talk.deck.deckId));
    await expect(finalizeSession(talk.sessionId)).resolves.toBeUndefined();
  });
});

describe('sweepSessions', () => {
  it('ends only the talk that has been idle', async () => {
    const [idle, active] = await Promise.all([startLiveSession(), startLiveSession()]);
    await updateSessionAsServer(idle.session, { lastActiveAt: IDLE_TIME });
    await sweepSessions();
    expect((await getSession(idle.session)).status).toBe('ended');
    expect((await getSession(active.session)).status).toBe('live');
  });

  it('dates the end of an idle talk at its last activity', async () => {
    const { session } = await startLiveSession();
    await updateSessionAsServer(session, { lastActiveAt: IDLE_TIME });
    await sweepSessions();
    expect((await getSession(session)).endedAt).toBe(IDLE_TIME.toMillis());
  });

  it('leaves a talk live while its audience asks questions', async () => {
    const { session } = await startLiveSession();
    await storeQuestions(session, [{}]);
    await updateSessionAsServer(session, { lastActiveAt: IDLE_TIME });
    await sweepSessions();
    expect((await getSession(session)).status).toBe('live');
  });

  it('leaves an idle survey open', async () => {
    const survey = await startSurvey();
    await updateSessionAsServer(survey, { lastActiveAt: IDLE_TIME });
    await sweepSessions();
    expect((await getSession(survey)).status).toBe('live');
  });

  it('ends a survey at its closing date', async () => {
    const survey = await startSurvey();
    const closesAt = Date.now() - 1;
    await updateSessionAsServer(survey, { closesAt: Timestamp.fromMillis(closesAt) });
    await sweepSessions();
    expect(await getSession(survey)).toMatchObject({ status: 'ended', endedAt: closesAt });
  });

  it('scores the quiz of a session whose ending was interrupted', async () => {
    const quiz = { correctChoices: [1], timeLimitSeconds: null };
    const { session, sessionId, runId } = await startSessionWithOpenPoll({ quiz });
    await storeResponses(sessionId, runId, [[1]]);
    await updateSessionAsServer(session, {
      status: 'ended',
      endedAt: Timestamp.now(),
      isFinalized: false,
    });
    await sweepSessions();
    expect((await getSession(session)).leaderboard).toMatchObject([{ score: 1_000 }]);
  });
});
