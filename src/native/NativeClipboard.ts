import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../services/device/Clipboard';

export class NativeClipboard implements Clipboard {
  async copyText(text: string): Promise<void> {
    SystemClipboard.setString(text);
  }
}
