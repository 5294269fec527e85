// Both SDKs take a path: `doc(firestore, path)` and `firestore.doc(path)`.

export const getUserPath = (userId: string) => `users/${userId}`;

export const getDeckPath = (deckId: string) => `decks/${deckId}`;

export const getSlidesPath = (deckId: string, revisionId: string) =>
  `${getDeckPath(deckId)}/revisions/${revisionId}/slides`;

export const getPollSetPath = (pollSetId: string) => `pollSets/${pollSetId}`;

export const getPollsPath = (pollSetId: string) => `${getPollSetPath(pollSetId)}/polls`;

export const getProjectorPath = (userId: string) => `projectors/${userId}`;

export const getSessionPath = (sessionId: string) => `sessions/${sessionId}`;

export type SessionCollection =
  | 'activity'
  | 'audienceSamples'
  | 'audienceTokens'
  | 'feedback'
  | 'metrics'
  | 'participants'
  | 'phones'
  | 'pollRuns'
  | 'projectorResults'
  | 'publicResults'
  | 'questions'
  | 'reactionCounts'
  | 'reactions'
  | 'scores'
  | 'shownSlides'
  | 'slideVisits'
  | 'waitingParticipants';

export const getSessionCollectionPath = (sessionId: string, collection: SessionCollection) =>
  `${getSessionPath(sessionId)}/${collection}`;

export const getSessionDocumentPath = (
  sessionId: string,
  collection: SessionCollection,
  documentId: string | number,
) => `${getSessionCollectionPath(sessionId, collection)}/${documentId}`;

export const getAudienceMetricsPath = (sessionId: string) =>
  getSessionDocumentPath(sessionId, 'metrics', 'audience');

export const getResponsesPath = (sessionId: string, runId: string) =>
  `${getSessionDocumentPath(sessionId, 'pollRuns', runId)}/responses`;

export const getOpenAnswersPath = (sessionId: string, runId: string) =>
  `${getSessionDocumentPath(sessionId, 'pollRuns', runId)}/openAnswers`;

export const getUpvotesPath = (sessionId: string, questionId: string) =>
  `${getSessionDocumentPath(sessionId, 'questions', questionId)}/upvotes`;
