export type Plan = 'free' | 'pro';

export interface PlanLimits {
  maxDeckCount: number;
  maxUploadBytes: number;
  audienceLimit: number;
  canRecord: boolean;
  canExportCsv: boolean;
}

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_RECORDING_DURATION_MS = 90 * 60_000;

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: {
    maxDeckCount: 3,
    maxUploadBytes: 25 * BYTES_PER_MEGABYTE,
    audienceLimit: 50,
    canRecord: false,
    canExportCsv: false,
  },
  pro: {
    maxDeckCount: Infinity,
    maxUploadBytes: 200 * BYTES_PER_MEGABYTE,
    audienceLimit: 1_000,
    canRecord: true,
    canExportCsv: true,
  },
};

export function getEffectivePlan(
  user: { plan: Plan; planExpiresAt: number | null },
  nowMs: number,
): Plan {
  const hasExpired = user.planExpiresAt !== null && user.planExpiresAt <= nowMs;
  return hasExpired ? 'free' : user.plan;
}
