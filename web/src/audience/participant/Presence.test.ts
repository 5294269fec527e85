import { OperationError, type ErrorCode } from '@cuelight/domain/errors';
import { PRESENCE_PING_INTERVAL_MS } from '@cuelight/domain/limits';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { Presence, type Admission, type PresenceServer } from './Presence';

const ADMISSION: Admission = {
  sessionId: 'session',
  participantId: 'participant',
  displayName: null,
  isStudentId: false,
  isBlocked: false,
  clockOffsetMs: 0,
};

const createError = (code: ErrorCode) => new OperationError(code, code);

function createPresence() {
  const server = {
    join: vi.fn<PresenceServer['join']>().mockResolvedValue(ADMISSION),
    ping: vi.fn<PresenceServer['ping']>().mockResolvedValue(true),
  };
  return { server, presence: new Presence(server) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('Presence', () => {
  it('pings once per interval after joining', async () => {
    const { server, presence } = createPresence();
    await presence.renew();

    await vi.advanceTimersByTimeAsync(3 * PRESENCE_PING_INTERVAL_MS);

    expect(server.join).toHaveBeenCalledTimes(1);
    expect(server.ping).toHaveBeenCalledTimes(3);
  });

  it('joins again when a ping is denied', async () => {
    const { server, presence } = createPresence();
    await presence.renew();
    server.ping.mockResolvedValueOnce(false);

    await vi.advanceTimersByTimeAsync(PRESENCE_PING_INTERVAL_MS);

    expect(server.join).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['sessionFull', true],
    ['identityRequired', true],
    ['sessionEnded', false],
  ] as const)('after the refusal %s, isAwaitingAdmission is %s', async (code, expected) => {
    const { server, presence } = createPresence();
    server.join.mockRejectedValueOnce(createError(code));

    await presence.renew();

    expect(presence.isAwaitingAdmission()).toBe(expected);
  });

  it('reports a server error until a join succeeds', async () => {
    const { server, presence } = createPresence();
    server.join.mockRejectedValueOnce(createError('internal'));

    await expect(presence.renew()).rejects.toThrow('internal');
    expect(presence.hasFailed.value).toBe(true);

    await presence.renew();
    expect(presence.hasFailed.value).toBe(false);
  });

  it('queues no further pings behind one that has no reply', async () => {
    const { server, presence } = createPresence();
    await presence.renew();
    server.ping.mockReturnValue(new Promise(() => undefined));

    await vi.advanceTimersByTimeAsync(10 * PRESENCE_PING_INTERVAL_MS);
    presence.renewInBackground();

    expect(server.ping).toHaveBeenCalledTimes(1);
  });

  it.each(['sessionFull', 'unavailable'] as const)(
    'retries a join that failed with %s',
    async (code) => {
      const { server, presence } = createPresence();
      server.join.mockRejectedValueOnce(createError(code));

      await Promise.allSettled([presence.renew()]);
      await vi.advanceTimersToNextTimerAsync();

      expect(presence.admission.value).toEqual(ADMISSION);
      expect(presence.refusal.value).toBeNull();
    },
  );

  it.each(['sessionEnded', 'identityRequired'] as const)(
    'does not retry a join refused with %s',
    async (code) => {
      const { server, presence } = createPresence();
      server.join.mockRejectedValue(createError(code));

      await presence.renew();

      expect(presence.refusal.value).toBe(code);
      expect(vi.getTimerCount()).toBe(0);
    },
  );

  it('sends nothing while the participant is blocked', async () => {
    const { server, presence } = createPresence();
    server.join.mockResolvedValue({ ...ADMISSION, isBlocked: true });
    await presence.renew();

    await presence.renew();

    expect(server.join).toHaveBeenCalledTimes(1);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('ignores the refusal of an earlier join that arrives after a later admission', async () => {
    const { server, presence } = createPresence();
    server.join.mockReturnValueOnce(
      new Promise((_, reject) => setTimeout(() => reject(createError('identityRequired')), 100)),
    );
    presence.renewInBackground();
    await presence.rejoin('Team Otter');

    await vi.advanceTimersByTimeAsync(100);

    expect(presence.refusal.value).toBeNull();
  });
});
