import type { OperationHandlers } from '../core/implementOperation';
import { cancelDeckImport, deleteDeck } from './deleteDeck';
import { createDeck, finishDeckUpload, replaceDeckFile, retryDeckConversion } from './importDeck';
import { createPermanentLink, deletePollSet, revokePermanentLink } from './pollSets';

export const operations: OperationHandlers = {
  presenter: [
    createDeck,
    replaceDeckFile,
    finishDeckUpload,
    retryDeckConversion,
    cancelDeckImport,
    deleteDeck,
    deletePollSet,
    createPermanentLink,
    revokePermanentLink,
  ],
};
