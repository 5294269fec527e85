import { deckSchema, publicSlideSchema } from '@cuelight/domain/decks';
import { OperationError } from '@cuelight/domain/errors';
import {
  getAudienceMetricsPath,
  getDeckPath,
  getPollSetPath,
  getPollsPath,
  getSessionPath,
  getSlidesPath,
} from '@cuelight/domain/firestorePaths';
import { MAX_SURVEY_POLL_COUNT } from '@cuelight/domain/limits';
import { startSessionOperation } from '@cuelight/domain/operations/sessions';
import { comparePolls, pollSchema, pollSetSchema } from '@cuelight/domain/polls';
import { DEFAULT_SESSION_SETTINGS, hasSessionEnded } from '@cuelight/domain/sessions';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { getDocument, getOwnedDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { getPlanLimits } from '../core/getPlanLimits';
import { implementOperation } from '../core/implementOperation';
import { buildRun, serializePublicRun, writeRun } from '../polls/runDocuments';
import { EMPTY_AUDIENCE_METRICS } from './audienceCounts';
import { finishSession } from './finishSession';
import { generateUnusedCode } from './generateUnusedCode';
import { findLiveSession, getJoinCodePath, getSessionCollection } from './sessionLookup';

type StartSessionInput = z.output<typeof startSessionOperation.input>;

async function readDeck(transaction: Transaction, deckId: string) {
  const deck = await getDocument(deckSchema, getDeckPath(deckId), transaction);
  if (deck.revisionId === null) {
    throw new OperationError('deckNotReady', `Deck ${deckId} has status ${deck.status}`);
  }
  const slides = getAdminFirestore().collection(getSlidesPath(deckId, deck.revisionId));
  const firstSlides = slides.orderBy('index').limit(2);
  const [firstSlide, secondSlide] = await queryDocuments(
    publicSlideSchema,
    firstSlides,
    transaction,
  );
  return { ...deck, firstSlide, secondSlide };
}

async function buildSurveyRuns(
  transaction: Transaction,
  { pollSetId, closesAt }: StartSessionInput,
) {
  const pollsQuery = getAdminFirestore()
    .collection(getPollsPath(pollSetId))
    .limit(MAX_SURVEY_POLL_COUNT + 1);
  const polls = await queryDocuments(pollSchema, pollsQuery, transaction);
  if (polls.length === 0) {
    throw new OperationError('pollSetEmpty', `Poll set ${pollSetId} has no polls`);
  }
  if (polls.length > MAX_SURVEY_POLL_COUNT) {
    throw new OperationError(
      'surveyTooLong',
      `A survey has at most ${MAX_SURVEY_POLL_COUNT} polls`,
    );
  }
  return polls.sort(comparePolls).map((poll, order) => {
    // Everyone goes at their own pace, so a survey's quiz has no time limit.
    const quiz = poll.quiz && { ...poll.quiz, timeLimitSeconds: null };
    const run = buildRun({ ...poll, quiz }, { id: poll.id, order, slideIndex: null });
    return { ...run, closesAt };
  });
}

async function createSession(transaction: Transaction, input: StartSessionInput, ownerId: string) {
  const { pollSetId, mode } = input;
  const firestore = getAdminFirestore();
  const pollSet = await getOwnedDocument(
    pollSetSchema,
    getPollSetPath(pollSetId),
    ownerId,
    transaction,
  );
  // Concurrent starts conflict on the poll set, so this query needs no lock on `sessions`.
  const liveSession = await findLiveSession(pollSetId);
  if (liveSession) return { sessionId: liveSession.id, code: liveSession.code };

  const isSurvey = mode === 'survey';
  const deck = pollSet.deckId === null ? null : await readDeck(transaction, pollSet.deckId);
  const shownDeck = isSurvey ? null : deck;
  const runs = isSurvey ? await buildSurveyRuns(transaction, input) : [];
  const { audienceLimit, canRecord } = await getPlanLimits(ownerId, transaction);
  const code = await generateUnusedCode(transaction, getJoinCodePath);
  const sessionId = firestore.collection('sessions').doc().id;
  const now = Timestamp.now();

  transaction.create(firestore.doc(getJoinCodePath(code)), { sessionId, ownerId });
  transaction.create(firestore.doc(getSessionPath(sessionId)), {
    ...DEFAULT_SESSION_SETTINGS,
    ...input.settings,
    ownerId,
    title: deck?.title ?? pollSet.title,
    code,
    mode,
    status: 'live',
    deckId: shownDeck?.id ?? null,
    revisionId: shownDeck?.revisionId ?? null,
    pollSetId,
    pageCount: shownDeck?.pageCount ?? 0,
    coverImagePath: null,
    currentSlide: 0,
    slide: shownDeck?.firstSlide ?? null,
    nextImagePath: shownDeck?.secondSlide?.imagePath ?? null,
    slideVersion: 0,
    slideChangedByDeviceId: null,
    runs: runs.map(serializePublicRun),
    activePollId: null,
    leaderboard: [],
    pinnedQuestion: null,
    audienceLimit,
    canRecord,
    isAwaitingRecording: false,
    startedAt: now,
    lastActiveAt: now,
    closesAt: isSurvey && input.closesAt !== null ? Timestamp.fromMillis(input.closesAt) : null,
    endedAt: null,
    audienceCount: 0,
    peakAudience: 0,
  });
  transaction.create(firestore.doc(getAudienceMetricsPath(sessionId)), EMPTY_AUDIENCE_METRICS);
  for (const run of runs) writeRun(transaction, sessionId, run);
  if (shownDeck?.firstSlide) {
    transaction.create(
      getSessionCollection(sessionId, 'shownSlides').doc('0'),
      shownDeck.firstSlide,
    );
    transaction.create(getSessionCollection(sessionId, 'slideVisits').doc(), {
      slideIndex: 0,
      shownAt: now,
    });
  }
  transaction.update(firestore.doc(getPollSetPath(pollSetId)), { lastUsedAt: now });
  if (deck) transaction.update(firestore.doc(getDeckPath(deck.id)), { lastUsedAt: now });
  return { sessionId, code };
}

export const startSession = implementOperation(startSessionOperation, async (input, caller) => {
  if (input.closesAt !== null && input.closesAt <= Date.now()) {
    throw new OperationError('invalidInput', `closesAt ${input.closesAt} is in the past`);
  }
  const previousSession = await findLiveSession(input.pollSetId);
  if (previousSession?.ownerId === caller.uid && hasSessionEnded(previousSession, Date.now())) {
    await finishSession(previousSession.id, null);
  }
  return getAdminFirestore().runTransaction((transaction) =>
    createSession(transaction, input, caller.uid),
  );
});
