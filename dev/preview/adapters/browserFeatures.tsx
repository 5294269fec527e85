// Adapters that map directly onto one browser API.
import type { Clipboard } from '../../../src/services/device/Clipboard';
import type { EmbeddedVideoPlayerProps } from '../../../src/services/device/EmbeddedVideoPlayer';
import type { Haptics } from '../../../src/services/device/Haptics';
import type { MicrophonePermission } from '../../../src/services/device/MicrophonePermission';
import type { SystemAppearance } from '../../../src/services/device/SystemAppearance';
import type { WakeLock } from '../../../src/services/device/WakeLock';
import { showNotice } from './showNotice';

const VIBRATION_DURATION_MS = 10;
const IFRAME_STYLE = { width: '100%', height: '100%', border: 0 };

export const browserClipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const browserHaptics: Haptics = {
  play() {
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
      navigator.vibrate(VIBRATION_DURATION_MS);
    }
  },
};

export const browserSystemAppearance: SystemAppearance = {
  overrideColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme ?? '';
  },
};

export const browserWakeLock: WakeLock = {
  acquire() {
    const sentinel = navigator.wakeLock.request('screen').catch((error: unknown) => {
      console.warn('The browser refused a screen wake lock', error);
    });
    return () => void sentinel.then((lock) => lock?.release());
  },
};

export const browserMicrophonePermission: MicrophonePermission = {
  async request() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state === 'denied') return 'blocked';
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch (error) {
      const isRefused = error instanceof DOMException && error.name === 'NotAllowedError';
      return isRefused ? 'blocked' : 'unavailable';
    }
  },
  async openSettings() {
    showNotice('On a phone, the system settings open. Here, use the site settings.');
  },
};

export function IframeVideoPlayer({ embedUrl, title }: EmbeddedVideoPlayerProps) {
  return <iframe src={embedUrl} title={title} allow="autoplay; fullscreen" style={IFRAME_STYLE} />;
}
