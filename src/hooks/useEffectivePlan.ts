import { getEffectivePlan, PLAN_LIMITS, type Plan, type PlanLimits } from '@cuelight/domain/plans';

import { useUserProfile } from './useCurrentUser';

/** Decides what the screens offer. The server checks the plan again, by its own clock. */
export function useEffectivePlan(): { plan: Plan; limits: PlanLimits } {
  const plan = getEffectivePlan(useUserProfile(), Date.now());
  return { plan, limits: PLAN_LIMITS[plan] };
}
