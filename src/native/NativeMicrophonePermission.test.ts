import { beforeEach, describe, expect, it, vi } from 'vitest';

import { NativeMicrophonePermission } from './NativeMicrophonePermission';

const { platform, check, request, requestNotifications } = vi.hoisted(() => ({
  platform: { OS: 'android' },
  check: vi.fn(),
  request: vi.fn(),
  requestNotifications: vi.fn(),
}));

vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: {}, IOS: {} },
  check,
  request,
  requestNotifications,
}));

const permission = new NativeMicrophonePermission();

beforeEach(() => {
  vi.resetAllMocks();
  platform.OS = 'android';
  check.mockResolvedValue('denied');
  request.mockResolvedValue('granted');
  requestNotifications.mockResolvedValue({ status: 'granted' });
});

describe('NativeMicrophonePermission', () => {
  it('requests notifications on Android after the microphone is granted', async () => {
    await permission.request();
    expect(requestNotifications).toHaveBeenCalledOnce();
  });

  it('grants the microphone when notifications are denied', async () => {
    requestNotifications.mockResolvedValue({ status: 'blocked' });
    expect(await permission.request()).toBe('granted');
  });

  it('grants the microphone when the notification request fails', async () => {
    requestNotifications.mockRejectedValue(new Error('No activity is attached'));
    expect(await permission.request()).toBe('granted');
  });

  it('requests no notifications when the microphone was granted earlier', async () => {
    check.mockResolvedValue('granted');
    expect(await permission.request()).toBe('granted');
    expect(requestNotifications).not.toHaveBeenCalled();
  });

  it('requests no notifications when the microphone is denied', async () => {
    request.mockResolvedValue('blocked');
    expect(await permission.request()).toBe('blocked');
    expect(requestNotifications).not.toHaveBeenCalled();
  });

  it('requests no notifications on iOS', async () => {
    platform.OS = 'ios';
    expect(await permission.request()).toBe('granted');
    expect(requestNotifications).not.toHaveBeenCalled();
  });
});
