import { setTimeout as sleep } from 'node:timers/promises';
import {
  getOpenAnswersPath,
  getPollsPath,
  getSessionDocumentPath,
  getSessionPath,
} from '@cuelight/domain/firestorePaths';
import {
  closePollOperation,
  dismissPollOperation,
  openPollOperation,
  revealQuizOperation,
  setOpenAnswerHiddenOperation,
  setResultsShownOperation,
} from '@cuelight/domain/operations/polls';
import fc from 'fast-check';
import { collection, doc, getDoc, getDocs, updateDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import {
  startSessionWithOpenPoll,
  storeResponses,
  updateSessionAsServer,
} from '../../../test/support/liveServer';
import { answerPoll, createAudienceClient, joinSession } from '../../../test/support/participants';
import { getSession, openPoll } from '../../../test/support/sessions';
import { closePoll } from './controlRuns';
import { recountResponses } from './recountResponses';
import { getRun } from './runDocuments';

async function readAs(client, sessionId, collectionName, documentId) {
  const path = getSessionDocumentPath(sessionId, collectionName, documentId);
  return (await getDoc(doc(client.firestore, path))).data();
}

async function readPublicResults(sessionId, runId) {
  return (await readAs(await createAudienceClient(), sessionId, 'publicResults', runId)).results;
}

async function listOpenAnswers(presenter, sessionId, runId) {
  const { docs } = await getDocs(
    collection(presenter.firestore, getOpenAnswersPath(sessionId, runId)),
  );
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

describe('counts', () => {
  it('counts two people who tick three options as two responses', async () => {
    const { session, sessionId, runId } = await startSessionWithOpenPoll({ allowMultiple: true });
    await answerPoll(await joinSession(session), runId, [0, 1, 2]);
    await answerPoll(await joinSession(session), runId, [0, 1, 2]);
    await expect
      .poll(() => getRun(sessionId, runId))
      .toMatchObject({ responseCount: 2, counts: [2, 2, 2] });
  });

  it('counts each option once for every response that includes it', async () => {
    const optionIndexes = [0, 1, 2];
    const answers = fc.sample(fc.shuffledSubarray(optionIndexes, { minLength: 1 }), {
      seed: 1,
      numRuns: 20,
    });
    const { sessionId, runId } = await startSessionWithOpenPoll({ allowMultiple: true });
    await storeResponses(sessionId, runId, answers);

    await recountResponses(sessionId, runId);

    expect(await getRun(sessionId, runId)).toMatchObject({
      responseCount: answers.length,
      counts: optionIndexes.map(
        (index) => answers.filter((choices) => choices.includes(index)).length,
      ),
    });
  });

  it('stays exact under concurrent recounts', async () => {
    const { sessionId, runId } = await startSessionWithOpenPoll();
    await storeResponses(sessionId, runId, [[0], [1], [1]]);
    await Promise.all([1, 2, 3].map(() => recountResponses(sessionId, runId)));
    expect(await getRun(sessionId, runId)).toMatchObject({ responseCount: 3, counts: [1, 2, 0] });
  });

  it('counts exactly the answers that were accepted when a poll closes during a burst', async () => {
    const { presenter, session, sessionId, runId } = await startSessionWithOpenPoll();
    const participants = await Promise.all(Array.from({ length: 12 }, () => joinSession(session)));
    const answers = participants.map(async (participant, index) => {
      await sleep(index * 20);
      await answerPoll(participant, runId, [0]);
    });
    const [outcomes] = await Promise.all([
      Promise.allSettled(answers),
      // In this process, so that no cold start lets the burst finish first.
      Promise.race(answers).then(() => closePoll.run({ sessionId, runId }, presenter)),
    ]);
    const acceptedCount = outcomes.filter(({ status }) => status === 'fulfilled').length;
    expect(await readPublicResults(sessionId, runId)).toMatchObject({
      responseCount: acceptedCount,
      counts: [acceptedCount, 0, 0],
    });
  });

  it("does not update the audience's copy for one more answer in a large room, until the poll closes", async () => {
    const { presenter, sessionId, runId } = await startSessionWithOpenPoll();
    await storeResponses(sessionId, runId, Array(40).fill([0]));
    await recountResponses(sessionId, runId);
    await storeResponses(sessionId, runId, [[1]]);
    await recountResponses(sessionId, runId);
    expect((await readPublicResults(sessionId, runId)).responseCount).toBe(40);
    await presenter.call(closePollOperation, { sessionId, runId });
    expect((await readPublicResults(sessionId, runId)).responseCount).toBe(41);
  });

  it('keeps counts from the audience until the presenter shows them', async () => {
    const { presenter, sessionId, runId } = await startSessionWithOpenPoll({
      showResultsToAudience: false,
    });
    await storeResponses(sessionId, runId, [[1]]);
    await recountResponses(sessionId, runId);
    expect(await readPublicResults(sessionId, runId)).toBeNull();
    await presenter.call(setResultsShownOperation, { sessionId, runId, areResultsShown: true });
    expect((await readPublicResults(sessionId, runId)).counts).toEqual([0, 1, 0]);
  });
});

describe('runs', () => {
  it('closes the open run and starts with no votes when a poll is run again', async () => {
    const { presenter, session, sessionId, poll, runId } = await startSessionWithOpenPoll();
    await storeResponses(sessionId, runId, [[1]]);
    const secondRunId = await openPoll(presenter, session, poll.id);
    expect(await getRun(sessionId, runId)).toMatchObject({ state: 'closed', responseCount: 1 });
    expect(await getRun(sessionId, secondRunId)).toMatchObject({ state: 'open', responseCount: 0 });
  });

  it('leaves one run open when two phones open polls together', async () => {
    const { presenter, session, sessionId, poll } = await startSessionWithOpenPoll();
    const runIds = await Promise.all([
      openPoll(presenter, session, poll.id),
      openPoll(presenter, session, poll.id),
    ]);
    const runs = await Promise.all(runIds.map((runId) => getRun(sessionId, runId)));
    expect(runs.map(({ state }) => state).sort()).toEqual(['closed', 'open']);
  });

  it('does not reopen a run when openPoll is delivered again', async () => {
    const { presenter, session, sessionId, poll, runId } = await startSessionWithOpenPoll();
    await presenter.call(closePollOperation, { sessionId, runId });
    await presenter.call(openPollOperation, { sessionId, runId, pollId: poll.id });
    expect(await getSession(session)).toMatchObject({
      activePollId: null,
      runs: [{ state: 'closed' }],
    });
  });

  it("takes a dismissed run off the room's screens", async () => {
    const { presenter, session, sessionId, runId } = await startSessionWithOpenPoll();
    await presenter.call(dismissPollOperation, { sessionId, runId });
    expect((await getSession(session)).runs).toEqual([]);
  });

  it('keeps its question when the poll is edited', async () => {
    const { presenter, pollSetId, sessionId, poll, runId } = await startSessionWithOpenPoll();
    await updateDoc(doc(presenter.firestore, getPollsPath(pollSetId), poll.id), {
      question: 'Edited',
    });
    expect((await getRun(sessionId, runId)).question).toBe(poll.question);
  });
});

describe('open answers', () => {
  it.each([
    [true, null],
    [false, 'Sam'],
  ])('with hasAnonymousResults %s have the name %s', async (hasAnonymousResults, displayName) => {
    const { presenter, session, sessionId, runId } = await startSessionWithOpenPoll({
      type: 'open',
      hasAnonymousResults,
    });
    const participant = await joinSession(session, 'Sam');
    await answerPoll(participant, runId, 'Fewer meetings');
    await recountResponses(sessionId, runId);
    const answers = await listOpenAnswers(presenter, sessionId, runId);
    expect(answers).toMatchObject([{ text: 'Fewer meetings', displayName }]);
    expect(JSON.stringify(answers)).not.toContain(participant.uid);
  });

  it('counts each term once under concurrent recounts', async () => {
    const { sessionId, runId } = await startSessionWithOpenPoll({
      type: 'open',
      isWordCloud: true,
    });
    await storeResponses(sessionId, runId, ['Trust', ' trust ', 'TRUST!', 'Speed']);
    await Promise.all([1, 2, 3].map(() => recountResponses(sessionId, runId)));
    expect((await getRun(sessionId, runId)).terms).toEqual([
      { text: 'trust', count: 3 },
      { text: 'speed', count: 1 },
    ]);
  });

  it('keeps an abusive answer from the audience', async () => {
    const { sessionId, runId } = await startSessionWithOpenPoll({
      type: 'open',
      isWordCloud: true,
    });
    await storeResponses(sessionId, runId, ['fuck this']);
    await recountResponses(sessionId, runId);
    expect(await readPublicResults(sessionId, runId)).toMatchObject({
      recentAnswers: [],
      terms: [],
    });
  });

  it('takes a hidden answer from the audience at once, also in a large room', async () => {
    const { presenter, sessionId, runId } = await startSessionWithOpenPoll({
      type: 'open',
      isWordCloud: true,
    });
    await storeResponses(sessionId, runId, ['Off topic', ...Array(24).fill('Trust')]);
    await recountResponses(sessionId, runId);
    const answer = (await listOpenAnswers(presenter, sessionId, runId)).find(
      ({ text }) => text === 'Off topic',
    );
    await presenter.call(setOpenAnswerHiddenOperation, {
      sessionId,
      runId,
      answerId: answer.id,
      isHidden: true,
    });
    expect(JSON.stringify(await readPublicResults(sessionId, runId))).not.toMatch(/off topic/i);
  });
});

describe('quizzes', () => {
  const quiz = { correctChoices: [1], timeLimitSeconds: null };

  it('keeps the correct choices from the audience until the reveal', async () => {
    const { presenter, sessionId, runId } = await startSessionWithOpenPoll({ quiz });
    const { firestore } = await createAudienceClient();
    const readRun = async () =>
      (await getDoc(doc(firestore, getSessionPath(sessionId)))).get('runs')[0];
    expect(JSON.stringify(await readRun())).not.toContain('[1]');
    await presenter.call(revealQuizOperation, { sessionId, runId });
    expect((await readRun()).correctChoices).toEqual([1]);
  });

  it('adds up points across runs, once each however often a run is revealed', async () => {
    const { presenter, session, sessionId, poll, runId } = await startSessionWithOpenPoll({ quiz });
    const participant = await joinSession(session, 'Sam');
    await answerPoll(participant, runId, [1]);
    await presenter.call(revealQuizOperation, { sessionId, runId });
    const secondRunId = await openPoll(presenter, session, poll.id);
    await answerPoll(participant, secondRunId, [1]);
    await presenter.call(revealQuizOperation, { sessionId, runId: secondRunId });
    await presenter.call(revealQuizOperation, { sessionId, runId: secondRunId });
    expect(await readAs(participant, sessionId, 'scores', participant.uid)).toMatchObject({
      score: 2_000,
      rank: 1,
    });
  });

  it('shows the room only the end of a student id', async () => {
    const { presenter, session, sessionId, runId } = await startSessionWithOpenPoll({ quiz });
    await updateSessionAsServer(session, { identityRequirement: 'studentId' });
    await answerPoll(await joinSession(session, '00412345'), runId, [1]);
    await presenter.call(revealQuizOperation, { sessionId, runId });
    expect((await getSession(session)).leaderboard).toMatchObject([{ displayName: '•••345' }]);
  });

  it('shows the room only the end of a student id that is no longer required', async () => {
    const { presenter, session, sessionId, runId } = await startSessionWithOpenPoll({ quiz });
    await updateSessionAsServer(session, { identityRequirement: 'studentId' });
    await answerPoll(await joinSession(session, '00412345'), runId, [1]);
    await updateSessionAsServer(session, { identityRequirement: 'none' });
    await presenter.call(revealQuizOperation, { sessionId, runId });
    expect((await getSession(session)).leaderboard).toMatchObject([{ displayName: '•••345' }]);
  });
});
