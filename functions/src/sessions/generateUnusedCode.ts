import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@cuelight/domain/joinCodes';
import type { Transaction } from 'firebase-admin/firestore';
import { customAlphabet } from 'nanoid';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { hasAbusiveWords } from '../core/hasAbusiveWords';

const generateCode = customAlphabet(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);

/** A code with no document at `getPath(code)`. It is projected, so it spells no abusive word. */
export async function generateUnusedCode(
  transaction: Transaction,
  getPath: (code: string) => string,
): Promise<string> {
  const code = generateCode();
  const snapshot = await transaction.get(getAdminFirestore().doc(getPath(code)));
  return snapshot.exists || hasAbusiveWords(code) ? generateUnusedCode(transaction, getPath) : code;
}
