import { getUserPath } from '@cuelight/domain/firestorePaths';
import type { Plan } from '@cuelight/domain/plans';
import { Timestamp } from 'firebase-admin/firestore';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { getAdminAuth, getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { createClient, createId, type Client } from './clients';

const PRO_PLAN_DURATION_MS = 365 * 24 * 60 * 60_000;

export interface Account {
  uid: string;
  email: string;
  password: string;
}

export type Presenter = Account & Client;

interface AccountOptions {
  plan?: Plan;
  email?: string;
  password?: string;
  displayName?: string;
}

export function createEmailAddress(): string {
  return `${createId().slice(0, 10)}@example.com`;
}

function getPlanFields(plan: Plan) {
  const expiresAt = Timestamp.fromMillis(Date.now() + PRO_PLAN_DURATION_MS);
  return { plan, planExpiresAt: plan === 'pro' ? expiresAt : null };
}

/** An Auth user with a verified address, and its profile. Nobody is signed in to it. */
export async function createAccount({
  plan = 'free',
  email = createEmailAddress(),
  password = 'correct-horse-battery',
  displayName = 'Test Presenter',
}: AccountOptions = {}): Promise<Account> {
  const { uid } = await getAdminAuth().createUser({ email, password, emailVerified: true });
  await getAdminFirestore()
    .doc(getUserPath(uid))
    .create({ email, displayName, ...getPlanFields(plan), createdAt: Timestamp.now() });
  return { uid, email, password };
}

/** Signs in to `account` on a new device. */
export async function signInPresenter({ uid, email, password }: Account): Promise<Presenter> {
  const client = createClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return { ...client, uid, email, password };
}

export async function createPresenter(options?: AccountOptions): Promise<Presenter> {
  return signInPresenter(await createAccount(options));
}

export async function setPlan({ uid }: Account, plan: Plan): Promise<void> {
  await getAdminFirestore().doc(getUserPath(uid)).update(getPlanFields(plan));
}
