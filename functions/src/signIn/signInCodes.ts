import { OperationError } from '@cuelight/domain/errors';
import { timestampSchema } from '@cuelight/domain/fields';
import {
  SIGN_IN_CODE_ALPHABET,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@cuelight/domain/signIn';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { customAlphabet } from 'nanoid';
import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import * as z from 'zod';
import { deriveDocumentId, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';

const SIGN_IN_CODES_PATH = 'signInCodes';
const CODE_HASH_BYTES = 32;

const storedCodeSchema = z.object({ id: z.string(), expiresAt: timestampSchema });

const generateCode = customAlphabet(SIGN_IN_CODE_ALPHABET, SIGN_IN_CODE_LENGTH);
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

// A code has only 40 bits, so a fast hash could be reversed within its lifetime.
async function hashCode(email: string, code: string): Promise<string> {
  return (await deriveKey(code, email, CODE_HASH_BYTES)).toString('hex');
}

export function querySignInCodes(email: string): Query {
  return getAdminFirestore()
    .collection(SIGN_IN_CODES_PATH)
    .where('emailHash', '==', deriveDocumentId(email));
}

/** Earlier codes stay valid, since mail can arrive late or out of order. */
export async function createSignInCode(email: string): Promise<string> {
  const code = generateCode();
  await getAdminFirestore()
    .doc(`${SIGN_IN_CODES_PATH}/${await hashCode(email, code)}`)
    .set({
      emailHash: deriveDocumentId(email),
      expiresAt: Timestamp.fromMillis(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
    });
  return code;
}

/** Deletes every code of `email` if `code` is one of them. Throws `signInCodeInvalid` if not. */
export async function consumeSignInCode(email: string, code: string): Promise<void> {
  const firestore = getAdminFirestore();
  const codeHash = await hashCode(email, code);
  await firestore.runTransaction(async (transaction) => {
    const storedCodes = await queryDocuments(
      storedCodeSchema,
      querySignInCodes(email),
      transaction,
    );
    if (!storedCodes.some(({ id, expiresAt }) => id === codeHash && expiresAt > Date.now())) {
      throw new OperationError('signInCodeInvalid', 'code is unknown, used or expired');
    }
    for (const { id } of storedCodes) {
      transaction.delete(firestore.doc(`${SIGN_IN_CODES_PATH}/${id}`));
    }
  });
}
