import type { DeviceDependencies } from '../../../src/dependencies';
import { browserNetworkMonitor } from '../../../web/src/shared/browserNetworkMonitor';
import { BrowserAudioRecorder } from './BrowserAudioRecorder';
import { BrowserChartImageCapture } from './BrowserChartImageCapture';
import { BrowserDocumentPicker } from './BrowserDocumentPicker';
import {
  browserClipboard,
  browserHaptics,
  browserMicrophonePermission,
  browserSystemAppearance,
  browserWakeLock,
  IframeVideoPlayer,
} from './browserFeatures';
import { BrowserFileSystem } from './BrowserFileSystem';
import { BrowserShareSheet } from './BrowserShareSheet';

export function createBrowserDeviceDependencies(): DeviceDependencies {
  const fileSystem = new BrowserFileSystem();
  return {
    audioRecorder: new BrowserAudioRecorder(fileSystem),
    chartImageCapture: new BrowserChartImageCapture(fileSystem),
    clipboard: browserClipboard,
    documentPicker: new BrowserDocumentPicker(fileSystem),
    fileSystem,
    haptics: browserHaptics,
    microphonePermission: browserMicrophonePermission,
    networkMonitor: browserNetworkMonitor,
    shareSheet: new BrowserShareSheet(fileSystem),
    systemAppearance: browserSystemAppearance,
    wakeLock: browserWakeLock,
    EmbeddedVideoPlayer: IframeVideoPlayer,
  };
}
