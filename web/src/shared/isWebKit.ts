/** True for Safari and for every browser and web view on iOS. Chromium also names AppleWebKit. */
export function isWebKit(userAgent: string): boolean {
  return userAgent.includes('AppleWebKit/') && !userAgent.includes('Chrome/');
}
