import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '../services/device/WakeLock';

/** The library has one global flag, so it is cleared only when the last holder releases it. */
export class NativeWakeLock implements WakeLock {
  private readonly holders = new Set<symbol>();

  acquire(): () => void {
    const holder = Symbol('wakeLockHolder');
    this.holders.add(holder);
    activateKeepAwake();
    return () => {
      if (this.holders.delete(holder) && this.holders.size === 0) {
        deactivateKeepAwake();
      }
    };
  }
}
