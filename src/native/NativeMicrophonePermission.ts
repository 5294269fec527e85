import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';

import type {
  MicrophonePermission,
  MicrophonePermissionStatus,
} from '../services/device/MicrophonePermission';

/**
 * From Android 13, the recording service's notification is hidden without POST_NOTIFICATIONS. The
 * service runs either way, so that prompt only follows the microphone's and never delays a resume.
 */
async function requestOnAndroid(): Promise<PermissionStatus> {
  if ((await check(PERMISSIONS.ANDROID.RECORD_AUDIO)) === 'granted') {
    return 'granted';
  }
  const status = await request(PERMISSIONS.ANDROID.RECORD_AUDIO);
  if (status === 'granted') {
    await requestNotifications().catch((error: unknown) =>
      console.warn('Requesting POST_NOTIFICATIONS failed', error),
    );
  }
  return status;
}

export class NativeMicrophonePermission implements MicrophonePermission {
  async request(): Promise<MicrophonePermissionStatus> {
    const status =
      Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.MICROPHONE) : await requestOnAndroid();
    return status === 'limited' ? 'granted' : status;
  }

  openSettings(): Promise<void> {
    return openSettings('application');
  }
}
