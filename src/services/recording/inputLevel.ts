/** Room noise lies near this level, so anything quieter shows as an empty meter. */
const NOISE_FLOOR_DBFS = -60;

/** Maps decibels relative to full scale onto the 0..1 range of `SegmentProgress.level`. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / NOISE_FLOOR_DBFS));
}
