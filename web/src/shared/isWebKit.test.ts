import { expect, it } from 'vitest';
import { isWebKit } from './isWebKit';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_7 like Mac OS X) AppleWebKit/605.1.15';
const MAC = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)';

it.each([
  ['Safari on iOS', `${IPHONE} (KHTML, like Gecko) Version/26.4 Mobile/15E148 Safari/604.1`],
  ['Chrome on iOS', `${IPHONE} (KHTML, like Gecko) CriOS/140.0.0.0 Mobile/15E148 Safari/604.1`],
  ['an in-app browser on iOS', `${IPHONE} (KHTML, like Gecko) Mobile/15E148 [LinkedInApp]`],
  [
    'Safari on macOS',
    `${MAC} AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.4 Safari/605.1.15`,
  ],
])('recognizes %s', (_, userAgent) => {
  expect(isWebKit(userAgent)).toBe(true);
});

it.each([
  ['Chrome', `${MAC} AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36`],
  ['Firefox', 'Mozilla/5.0 (X11; Linux x86_64; rv:109.0) Gecko/20100101 Firefox/115.0'],
])('does not take %s for WebKit', (_, userAgent) => {
  expect(isWebKit(userAgent)).toBe(false);
});
