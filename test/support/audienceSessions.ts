import { getSessionPath } from '@cuelight/domain/firestorePaths';
import { pollRunSchema } from '@cuelight/domain/pollRuns';
import type { SessionSettings } from '@cuelight/domain/sessions';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { getDocument } from '../../functions/src/core/documents';
import { getSessionCollection } from '../../functions/src/sessions/sessionLookup';
import { createReadyDeck } from './decks';
import { createPoll, createPollSet, type PollFields } from './polls';
import { createPresenter, type Presenter } from './presenters';
import { openPoll, startSession, type StartedSession } from './sessions';

export interface Talk extends StartedSession {
  presenter: Presenter;
  pollSetId: string;
  joinPath: string;
}

interface TalkOptions {
  title?: string;
  /** 0 starts a poll set without a deck. */
  pageCount?: number;
  settings?: Partial<SessionSettings>;
}

export async function startTalk({
  title,
  pageCount = 3,
  settings,
}: TalkOptions = {}): Promise<Talk> {
  const presenter = await createPresenter({ plan: 'pro' });
  const pollSetId =
    pageCount === 0
      ? await createPollSet(presenter, title)
      : (await createReadyDeck(presenter, { title, pageCount })).deckId;
  const session = await startSession(presenter, pollSetId, { settings });
  return { ...session, presenter, pollSetId, joinPath: `/j/${session.code}` };
}

export async function startSurvey(
  polls: PollFields[],
  closesAt: number | null = null,
): Promise<Talk> {
  const presenter = await createPresenter({ plan: 'pro' });
  const pollSetId = await createPollSet(presenter);
  for (const fields of polls) await createPoll(presenter, pollSetId, fields);
  const session = await startSession(presenter, pollSetId, { mode: 'survey', closesAt });
  return { ...session, presenter, pollSetId, joinPath: `/j/${session.code}` };
}

/** Creates a poll and opens it. Returns the input of the operations that take a run. */
export async function openNewPoll(talk: Talk, fields?: PollFields) {
  const poll = await createPoll(talk.presenter, talk.pollSetId, fields);
  return { sessionId: talk.sessionId, runId: await openPoll(talk.presenter, talk, poll.id) };
}

export function changeSettings(talk: Talk, settings: Partial<SessionSettings>): Promise<void> {
  const reference = doc(talk.presenter.firestore, getSessionPath(talk.sessionId));
  return updateDoc(reference, { ...settings, lastActiveAt: serverTimestamp() });
}

/** The counts that the presenter sees. */
export async function getRunCounts({ sessionId, runId }: { sessionId: string; runId: string }) {
  const { path } = getSessionCollection(sessionId, 'pollRuns').doc(runId);
  return (await getDocument(pollRunSchema, path)).counts;
}

/** The documents of one of the session's collections, read as the server. */
export async function listSessionDocuments(
  { sessionId }: StartedSession,
  collection: Parameters<typeof getSessionCollection>[1],
) {
  const { docs } = await getSessionCollection(sessionId, collection).get();
  return docs.map((snapshot): Record<string, unknown> & { id: string } => ({
    ...snapshot.data(),
    id: snapshot.id,
  }));
}
