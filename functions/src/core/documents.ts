import { OperationError } from '@cuelight/domain/errors';
import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type * as z from 'zod';
import { getAdminFirestore } from './firebaseAdmin';

/** The gRPC status codes that Firestore writes fail with. */
export const FIRESTORE_STATUS = {
  invalidArgument: 3,
  notFound: 5,
  alreadyExists: 6,
  failedPrecondition: 9,
  aborted: 10,
} as const;

export function hasFirestoreStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof Error && 'code' in error && statuses.includes(Number(error.code));
}

/**
 * When contention aborts a transaction during a query, the SDK repeats the query in the closed
 * transaction and fails with a status that it does not retry. `aborted` restarts the transaction.
 */
function abortClosedTransaction(error: unknown): never {
  const isClosed =
    hasFirestoreStatus(error, FIRESTORE_STATUS.invalidArgument) &&
    String(error).includes('Transaction is invalid or closed');
  if (!isClosed) throw error;
  const abortError = new Error('Transaction was closed during a query', { cause: error });
  throw Object.assign(abortError, { code: FIRESTORE_STATUS.aborted });
}

export function parseSnapshot<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export async function findDocument<Schema extends z.ZodType>(
  schema: Schema,
  path: string,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  const reference = getAdminFirestore().doc(path);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? parseSnapshot(schema, snapshot) : null;
}

export async function getDocument<Schema extends z.ZodType>(
  schema: Schema,
  path: string,
  transaction?: Transaction,
): Promise<z.output<Schema>> {
  const document = await findDocument(schema, path, transaction);
  if (document === null) throw new OperationError('notFound', `${path} does not exist`);
  return document;
}

/** Another user's document fails as `notFound`, so that its id cannot be probed. */
export async function getOwnedDocument<Schema extends z.ZodType<{ ownerId: string }>>(
  schema: Schema,
  path: string,
  ownerId: string,
  transaction?: Transaction,
): Promise<z.output<Schema>> {
  const document = await findDocument(schema, path, transaction);
  if (document === null || document.ownerId !== ownerId) {
    throw new OperationError('notFound', `${path} does not exist for ownerId ${ownerId}`);
  }
  return document;
}

export async function queryDocuments<Schema extends z.ZodType>(
  schema: Schema,
  query: Query,
  transaction?: Transaction,
): Promise<z.output<Schema>[]> {
  const snapshot = await (transaction
    ? transaction.get(query).catch(abortClosedTransaction)
    : query.get());
  return snapshot.docs.map((document) => parseSnapshot(schema, document));
}

export async function countDocuments(query: Query, transaction?: Transaction): Promise<number> {
  const countQuery = query.count();
  const snapshot = await (transaction
    ? transaction.get(countQuery).catch(abortClosedTransaction)
    : countQuery.get());
  return snapshot.data().count;
}

/** A document id that is the same for the same `parts` and does not reveal them. */
export function deriveDocumentId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

/** For a create that a concurrent repeat of the same request may have done already. */
export function ignoreAlreadyExists(error: unknown): void {
  if (!hasFirestoreStatus(error, FIRESTORE_STATUS.alreadyExists)) throw error;
}
