import { expect, it } from 'vitest';
import { parsePlayerStatus } from './embeddedPlayerEvents';

it.each([
  ['{"event":"onReady"}', 'ready'],
  ['{"event":"onError","info":150}', 'failed'],
  [{ method: 'ping' }, 'ready'],
  [{ event: 'error', data: { name: 'PrivacyError' } }, 'failed'],
  [{ event: 'error', data: { name: 'NotAllowedError', method: 'play' } }, 'ready'],
  ['not JSON', null],
])('parses the player message %j to %s', (message, expectedStatus) => {
  expect(parsePlayerStatus(message)).toBe(expectedStatus);
});
