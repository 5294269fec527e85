import { Platform } from 'react-native';

import type { Billing } from '../services/Billing';
import nativeStoreBilling from './specs/NativeStoreBilling';
import { StoreBilling } from './StoreBilling';

export function createStoreBilling(): Billing {
  return new StoreBilling(nativeStoreBilling, Platform.OS === 'ios' ? 'appStore' : 'playStore');
}
