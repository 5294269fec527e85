import { getPollSetPath } from '@cuelight/domain/firestorePaths';
import type { Poll } from '@cuelight/domain/polls';
import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { savePoll } from '../../src/services/library/pollWrites';
import { createId } from './clients';
import type { Presenter } from './presenters';

export type PollFields = Partial<Omit<Poll, 'id' | 'ownerId'>>;

let createdPollCount = 0;

/** An empty poll set without a deck. Returns its id. */
export async function createPollSet(presenter: Presenter, title = 'Team retro'): Promise<string> {
  const pollSetId = createId();
  await setDoc(doc(presenter.firestore, getPollSetPath(pollSetId)), {
    ownerId: presenter.uid,
    title,
    deckId: null,
    pollCount: 0,
    permanentLinkSlug: null,
    createdAt: serverTimestamp(),
    lastUsedAt: null,
  });
  return pollSetId;
}

/** Appends a poll, multiple choice by default. A deck's `pollSetId` is the deck's id. */
export async function createPoll(
  presenter: Presenter,
  pollSetId: string,
  fields: PollFields = {},
): Promise<Poll> {
  const type = fields.type ?? 'multi';
  const poll = {
    id: createId(),
    ownerId: presenter.uid,
    afterSlideIndex: null,
    order: createdPollCount++,
    type,
    question: 'How often does your team release?',
    options: [
      ...(POLL_TYPE_TRAITS[type].fixedOptions ?? ['Every day', 'Every week', 'Once a month']),
    ],
    allowMultiple: false,
    hasAnonymousResults: !fields.quiz,
    showResultsToAudience: true,
    isWordCloud: false,
    quiz: null,
    ...fields,
  };
  await savePoll(presenter.firestore, pollSetId, poll);
  return poll;
}
