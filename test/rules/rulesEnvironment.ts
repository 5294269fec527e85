import { assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, writeBatch } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import '../support/testStack';
import { getInitialDocuments } from './rulesFixtures';

const TOKEN_BY_ROLE = {
  owner: { email: 'owner@example.com' },
  otherPresenter: { email: 'other@example.com' },
  participant: {},
  projector: {},
  signedOut: null,
};

export const SIGNED_IN_ROLES = ['owner', 'otherPresenter', 'participant', 'projector'];

/** Loads firestore.rules into a project of its own, and resets its documents before each test. */
export function setUpRulesEnvironment(projectName) {
  let environment;
  const firestoreByRole = {};

  async function writeAsServer(documents) {
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(documents)) {
        batch.set(doc(firestore, path), data, { merge: true });
      }
      await batch.commit();
    });
  }

  beforeAll(async () => {
    // The SDK logs each denied write as a warning.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${projectName}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    for (const [role, token] of Object.entries(TOKEN_BY_ROLE)) {
      const context = token
        ? environment.authenticatedContext(role, token)
        : environment.unauthenticatedContext();
      firestoreByRole[role] = context.firestore();
    }
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await writeAsServer(getInitialDocuments());
  });

  afterAll(() => environment.cleanup());

  /** Defines one test for each of `allowedRoles`, and one that denies all the other roles. */
  function describePermission(title, allowedRoles, runAction) {
    const deniedRoles = Object.keys(TOKEN_BY_ROLE).filter((role) => !allowedRoles.includes(role));
    describe(title, () => {
      for (const role of allowedRoles) {
        it(`is allowed for ${role}`, () => assertSucceeds(runAction(firestoreByRole[role])));
      }
      it(`is denied for ${deniedRoles.join(', ')}`, async () => {
        for (const role of deniedRoles) {
          await expect(runAction(firestoreByRole[role]), role).rejects.toMatchObject({
            code: 'permission-denied',
          });
        }
      });
    });
  }

  /** Defines a test that nobody can create or replace the document at `path`. */
  function describeServerOnlyWrite(path) {
    describePermission(`writing ${path}`, [], (firestore) =>
      setDoc(doc(firestore, path), { ownerId: 'owner' }),
    );
  }

  return { firestoreByRole, writeAsServer, describePermission, describeServerOnlyWrite };
}
