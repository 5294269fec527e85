import { describe, expect, it, vi } from 'vitest';

import { NativeWakeLock } from './NativeWakeLock';

const display = vi.hoisted(() => ({ isKeptAwake: false }));

vi.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (display.isKeptAwake = true),
  deactivateKeepAwake: () => (display.isKeptAwake = false),
}));

describe('NativeWakeLock', () => {
  it('lets the display sleep after the last release', () => {
    const release = new NativeWakeLock().acquire();
    release();
    expect(display.isKeptAwake).toBe(false);
  });

  it('keeps the display awake for another holder, even after a repeated release', () => {
    const wakeLock = new NativeWakeLock();
    const release = wakeLock.acquire();
    wakeLock.acquire();
    release();
    release();
    expect(display.isKeptAwake).toBe(true);
  });
});
