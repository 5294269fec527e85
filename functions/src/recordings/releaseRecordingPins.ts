import type { Recording } from '@cuelight/domain/recordings';
import { releaseUnpinnedRevisions } from '../decks/revisionPins';

/** Deletes the slides that were kept only for this recording, if their deck is gone or replaced. */
export async function releaseRecordingPins({ ownerId, deckId }: Recording): Promise<void> {
  if (deckId !== null) await releaseUnpinnedRevisions(ownerId, deckId);
}
