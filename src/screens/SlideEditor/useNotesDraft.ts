import type { Slide } from '@cuelight/domain/decks';
import { MAX_SPEAKER_NOTES_LENGTH } from '@cuelight/domain/limits';
import { useState } from 'react';

import { useFirestoreMutation } from '../../hooks/useFirestoreMutation';
import { saveSpeakerNotes } from '../../services/library/deckWrites';

/**
 * The slide's stored notes until the presenter types. The draft outlasts a replacement of the
 * deck's file, during which `slide` is briefly absent.
 */
export function useNotesDraft(
  deckId: string,
  revisionId: string | null,
  slide: Slide | null | undefined,
) {
  const [draft, setDraft] = useState<string | null>(null);
  if (draft !== null && draft === slide?.speakerNotes) {
    setDraft(null);
  }
  const saving = useFirestoreMutation(saveSpeakerNotes);
  const text = draft ?? slide?.speakerNotes ?? '';
  const isTooLong = text.length > MAX_SPEAKER_NOTES_LENGTH;
  const isAwaitingSnapshot = saving.isSuccess && saving.variables.speakerNotes === draft;

  function saveNotes(onSaved: () => void) {
    if (revisionId && slide && !isTooLong) {
      const change = { deckId, revisionId, slideId: slide.id, speakerNotes: text };
      saving.mutate(change, { onSuccess: onSaved });
    }
  }

  return {
    text,
    setText: setDraft,
    isTooLong,
    hasUnsavedChanges: draft !== null && !isAwaitingSnapshot,
    isSaving: saving.isPending,
    saveError: saving.error,
    saveNotes,
  };
}
