/** `count` as a whole percentage of `total`, at most 100. */
export function getPercentage(count: number, total: number): number {
  return total === 0 ? 0 : Math.min(100, Math.round((count / total) * 100));
}

/** The mean of ratings 1..n, where `counts[i]` people gave rating `i + 1`; null with no ratings. */
export function getAverageRating(counts: readonly number[]): number | null {
  const ratingCount = counts.reduce((sum, count) => sum + count, 0);
  const ratingSum = counts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return ratingCount === 0 ? null : ratingSum / ratingCount;
}

/**
 * The total in "180 of 214 answered"; null without an audience count. People who answered and left
 * are no longer in `audienceCount`, so the total is at least `responseCount`.
 */
export function getResponseTotal(
  responseCount: number,
  audienceCount: number | undefined,
): number | null {
  return audienceCount ? Math.max(audienceCount, responseCount) : null;
}

export function isRunOpen(
  run: { state: 'open' | 'closed'; closesAt: number | null },
  serverTimeMs: number,
): boolean {
  return run.state === 'open' && (run.closesAt === null || serverTimeMs < run.closesAt);
}
