import type { FirebaseServices } from '../../../../src/services/firebaseServices';
import { restartConnection } from '../../../../src/services/restartConnection';
import { ConnectionMonitor } from './ConnectionMonitor';
import { createPresenceServer } from './createPresenceServer';
import {
  deliverActivity,
  deliverAnswer,
  deliverQuestion,
  deliverReaction,
  deliverUpvote,
} from './deliveries';
import { Outbox } from './Outbox';
import { getStoredEntries, isAnswerCounted } from './outboxEntries';
import { Presence } from './Presence';

/** Joins the session with `code` and resumes what was pending. It lives as long as the page. */
export function connectParticipant(firebase: FirebaseServices, code: string) {
  const connection = new ConnectionMonitor(() => void restartConnection(firebase.firestore));
  const presence = new Presence(createPresenceServer(firebase, code, connection));
  const context = { firebase, presence, connection };
  const stored = getStoredEntries(code);

  presence.renewInBackground();
  addEventListener('online', () => presence.renewInBackground());
  // A locked phone runs no timers, so its presence may have expired.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) presence.renewInBackground();
  });

  const activity = new Outbox(stored.activity, (fieldName) => deliverActivity(context, fieldName));
  return {
    ...context,
    answers: new Outbox(stored.answers, async (runId, answer) => {
      const settledAnswer = await deliverAnswer(context, runId, answer);
      if (isAnswerCounted(settledAnswer)) activity.add('hasAnswered', { status: 'pending' });
      return settledAnswer;
    }),
    reactions: new Outbox(stored.reactions, (_, reaction) => {
      if (reaction.kind !== 'share') activity.add('hasReacted', { status: 'pending' });
      return deliverReaction(context, reaction);
    }),
    questions: new Outbox(stored.questions, (id, question) =>
      deliverQuestion(context, id, question),
    ),
    upvotes: new Outbox(stored.upvotes, (id, upvote) => deliverUpvote(context, id, upvote)),
  };
}

export type Participant = ReturnType<typeof connectParticipant>;
