import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';

import type {
  MicrophonePermission,
  MicrophonePermissionStatus,
} from '../services/device/MicrophonePermission';

export class NativeMicrophonePermission implements MicrophonePermission {
  async request(): Promise<MicrophonePermissionStatus> {
    const status = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO,
    );
    return status === 'limited' ? 'granted' : status;
  }

  openSettings(): Promise<void> {
    return openSettings('application');
  }
}
