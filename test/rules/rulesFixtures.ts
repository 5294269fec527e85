import { serverTimestamp, Timestamp } from 'firebase/firestore';

export const PUBLIC_SLIDE = {
  index: 1,
  imagePath: 'owner/slides/image',
  width: 1920,
  height: 1080,
  text: 'Agenda',
  video: null,
};

export const POLL = {
  ownerId: 'owner',
  afterSlideIndex: null,
  order: 0,
  type: 'multi',
  question: 'How often?',
  options: ['Daily', 'Weekly', 'Monthly'],
  allowMultiple: false,
  hasAnonymousResults: true,
  showResultsToAudience: true,
  isWordCloud: false,
  quiz: null,
};

export const NEW_POLL_SET = {
  ownerId: 'owner',
  title: 'Retro',
  deckId: null,
  pollCount: 0,
  permanentLinkSlug: null,
  createdAt: serverTimestamp(),
  lastUsedAt: null,
};

export const RESPONSE = {
  choices: [1],
  text: null,
  idempotencyKey: 'idempotency-key',
  isPublished: false,
  createdAt: serverTimestamp(),
};

export function getTimestampFromNow(offsetMs) {
  return Timestamp.fromMillis(Date.now() + offsetMs);
}

/** The documents that every rules test starts with, by path. */
export function getInitialDocuments() {
  const owned = { ownerId: 'owner' };
  const run = { state: 'open', closesAt: null, options: POLL.options, allowMultiple: false };
  const question = { participantId: 'author', text: 'Why?', upvotes: 0 };
  return {
    'users/owner': { displayName: 'Owner', plan: 'free', planExpiresAt: null },
    'users/otherPresenter': { displayName: 'Other', plan: 'free', planExpiresAt: null },
    'decks/deck': { ...owned, title: 'Talk', status: 'processing' },
    'decks/deck/revisions/revision/slides/0': { ...owned, speakerNotes: '', video: null },
    'decks/deleted/revisions/retired/slides/0': { ...owned, speakerNotes: '' },
    'retiredRevisions/retired': owned,
    'pollSets/set': NEW_POLL_SET,
    'pollSets/set/polls/poll': POLL,
    'leads/lead': owned,
    'recordings/recording': { ...owned, status: 'uploading' },
    'projectors/projector': { sessionId: 'session' },
    'sessions/session': {
      ...owned,
      status: 'live',
      pageCount: 3,
      currentSlide: 0,
      slideVersion: 4,
      audienceLimit: 50,
      canRecord: false,
      isScreenBlank: false,
      requiresQuestionApproval: false,
      isSlideSharingEnabled: true,
      areReactionsEnabled: true,
      identityRequirement: 'none',
    },
    'sessions/session/participants/participant': {
      isBlocked: false,
      lastSeenAt: serverTimestamp(),
    },
    'sessions/session/pollRuns/run': run,
    'sessions/session/pollRuns/open': { ...run, options: [] },
    'sessions/session/questions/visible': { ...question, state: 'visible' },
    'sessions/session/questions/hidden': { ...question, state: 'hidden' },
    'sessions/session/questions/pending': { ...question, state: 'pending' },
    'sessions/session/questions/own': {
      ...question,
      participantId: 'participant',
      state: 'pending',
    },
  };
}
