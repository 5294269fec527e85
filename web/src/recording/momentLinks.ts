const TIME_PARAMETER = 't';

/** Rounds up, so that a link made at the start of a chapter opens on that chapter's slide. */
export function createMomentLink(recordingUrl: string, positionMs: number) {
  const seconds = Math.ceil(positionMs / 1000);
  return { url: `${recordingUrl}?${TIME_PARAMETER}=${seconds}`, atMs: seconds * 1000 };
}

/** The moment that a link's query names; 0 if it names none inside the recording. */
export function parseMomentMs(search: string, durationMs: number): number {
  const positionMs = Number(new URLSearchParams(search).get(TIME_PARAMETER)) * 1000;
  return positionMs > 0 && positionMs < durationMs ? positionMs : 0;
}
