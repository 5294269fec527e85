import { collection, doc, type Firestore } from 'firebase/firestore';

/** An id chosen before the first attempt makes a repeated attempt write the same document. */
export function createDocumentId(firestore: Firestore): string {
  return doc(collection(firestore, 'decks')).id;
}
