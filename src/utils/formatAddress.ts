/** A URL as someone reads it out or types it: without its scheme. */
export function formatAddress(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
