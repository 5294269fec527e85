import { getUserPath } from '@cuelight/domain/firestorePaths';
import { getEffectivePlan, PLAN_LIMITS, type PlanLimits } from '@cuelight/domain/plans';
import { userSchema } from '@cuelight/domain/users';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocument } from './documents';

/** Fails with `notFound` once the account is deleted. */
export async function getPlanLimits(
  userId: string,
  transaction?: Transaction,
): Promise<PlanLimits> {
  const user = await getDocument(userSchema, getUserPath(userId), transaction);
  return PLAN_LIMITS[getEffectivePlan(user, Date.now())];
}
