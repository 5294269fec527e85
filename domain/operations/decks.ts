import * as z from 'zod';
import { slideVideoSchema } from '../decks';
import { idSchema, slideIndexSchema, titleSchema } from '../fields';
import { MAX_URL_LENGTH } from '../limits';
import { defineOperation, emptySchema } from './defineOperation';

const deckInputSchema = z.object({ deckId: idSchema });
const pollSetInputSchema = z.object({ pollSetId: idSchema });
const fileSizeSchema = z.int().min(1);
const uploadTargetSchema = z.object({ revisionId: z.string(), remotePath: z.string() });

/**
 * Creates the deck and its poll set. The client picks `deckId`, so a retry creates only one.
 * Fails with `deckLimitReached` or `fileTooLarge`.
 */
export const createDeckOperation = defineOperation({
  name: 'createDeck',
  access: 'presenter',
  input: deckInputSchema.extend({ title: titleSchema, fileSize: fileSizeSchema }),
  output: uploadTargetSchema,
});

export const replaceDeckFileOperation = defineOperation({
  name: 'replaceDeckFile',
  access: 'presenter',
  input: deckInputSchema.extend({ fileSize: fileSizeSchema }),
  output: uploadTargetSchema,
});

/** Starts the conversion. Fails with `uploadIncomplete`. */
export const finishDeckUploadOperation = defineOperation({
  name: 'finishDeckUpload',
  access: 'presenter',
  input: deckInputSchema.extend({ revisionId: idSchema }),
  output: emptySchema,
});

export const retryDeckConversionOperation = defineOperation({
  name: 'retryDeckConversion',
  access: 'presenter',
  input: deckInputSchema,
  output: emptySchema,
});

/** Drops the pending revision, and the deck too if it has no slides yet. */
export const cancelDeckImportOperation = defineOperation({
  name: 'cancelDeckImport',
  access: 'presenter',
  input: deckInputSchema,
  output: emptySchema,
});

export const deleteDeckOperation = defineOperation({
  name: 'deleteDeck',
  access: 'presenter',
  input: deckInputSchema,
  output: emptySchema,
});

/** A null `url` detaches the video. Fails with `videoNotAvailable`. */
export const setSlideVideoOperation = defineOperation({
  name: 'setSlideVideo',
  access: 'presenter',
  input: deckInputSchema.extend({
    slideIndex: slideIndexSchema,
    url: z.string().max(MAX_URL_LENGTH).nullable(),
  }),
  output: z.object({ video: slideVideoSchema.nullable() }),
});

export const deletePollSetOperation = defineOperation({
  name: 'deletePollSet',
  access: 'presenter',
  input: pollSetInputSchema,
  output: emptySchema,
});

/** Writes `permanentLinks/{slug}` as `{ ownerId, pollSetId }` and the set's `permanentLinkSlug`. */
export const createPermanentLinkOperation = defineOperation({
  name: 'createPermanentLink',
  access: 'presenter',
  input: pollSetInputSchema,
  output: z.object({ slug: z.string() }),
});

export const revokePermanentLinkOperation = defineOperation({
  name: 'revokePermanentLink',
  access: 'presenter',
  input: pollSetInputSchema,
  output: emptySchema,
});
