import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@cuelight/domain/joinCodes';
import { expect, it, vi } from 'vitest';
import { createId } from '../../../test/support/clients';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { generateUnusedCode } from './generateUnusedCode';

it('generates another code when the first one is in use', async () => {
  const firestore = getAdminFirestore();
  const usedPath = `testCodes/${createId()}`;
  await firestore.doc(usedPath).create({});
  const getPath = vi.fn((code: string) => `testCodes/${code}`).mockReturnValueOnce(usedPath);

  const code = await firestore.runTransaction((transaction) =>
    generateUnusedCode(transaction, getPath),
  );

  expect(code).not.toBe(getPath.mock.calls[0][0]);
  expect(code).toMatch(new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`));
});
