import { LEAD_CONSENT_TEXT } from '@cuelight/domain/consent';
import type { Lead } from '@cuelight/domain/leads';
import { submitFeedbackOperation } from '@cuelight/domain/operations/summaries';
import { Timestamp } from 'firebase-admin/firestore';
import { waitUntil } from '../../dev/waitUntil';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { getSessionCollection } from '../../functions/src/sessions/sessionLookup';
import { answerPoll, askQuestion, joinSession, reactToSlide, submitLead } from './participants';
import type { Account } from './presenters';
import { endSession, openPoll, showSlide, type StartedSession } from './sessions';
import { startTalk } from './talks';

export function getSummaryRoute({ sessionId }: StartedSession) {
  return { name: 'Summary', params: { sessionId } };
}

/**
 * A Pro talk with two participants. On slide 2, "Sam" answers an anonymous poll, a quiz and an
 * open poll, asks, reacts and leaves details; afterwards Sam gives feedback.
 */
export async function createEndedTalk() {
  const talk = await startTalk({
    plan: 'pro',
    polls: [
      {},
      { question: 'Which is fastest?', quiz: { correctChoices: [0], timeLimitSeconds: null } },
      { question: 'What slows you down?', type: 'open' },
    ],
  });
  const { presenter } = talk;
  const [participant] = await Promise.all([joinSession(talk, 'Sam'), joinSession(talk)]);
  await showSlide(presenter, talk, 1);
  await reactToSlide(participant, 1, 'confused');
  await askQuestion(participant, 'How do you roll back?');
  await submitLead(participant, { name: 'Sam', email: 'sam@example.com' });
  for (const poll of talk.polls) {
    const choices = poll.quiz?.correctChoices ?? [1];
    await answerPoll(
      participant,
      await openPoll(presenter, talk, poll.id),
      poll.type === 'open' ? 'Slow reviews' : choices,
    );
  }
  await endSession(presenter, talk);
  await participant.call(submitFeedbackOperation, {
    code: talk.code,
    rating: 4,
    comment: 'Clear and useful',
  });
  const reactionCounts = getSessionCollection(talk.sessionId, 'reactionCounts').doc('1');
  await waitUntil(async () => (await reactionCounts.get()).exists, {
    description: 'reactionCounts/1',
  });
  return talk;
}

/** Stores leads directly, newest first. */
export async function storeLeads({ uid }: Account, leads: Partial<Lead>[]): Promise<void> {
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  const nowMs = Date.now();
  leads.forEach((fields, index) => {
    const createdAt = Timestamp.fromMillis(nowMs - index);
    batch.create(firestore.collection('leads').doc(), {
      ownerId: uid,
      sessionId: 'session',
      sessionTitle: 'Ship smaller, ship sooner',
      name: `Attendee ${index + 1}`,
      email: `attendee${index + 1}@example.com`,
      phone: null,
      consent: true,
      consentText: LEAD_CONSENT_TEXT.en,
      consentedAt: createdAt,
      createdAt,
      ...fields,
    });
  });
  await batch.commit();
}
