import type { DeviceDependencies } from '../dependencies';
import { NativeChartImageCapture } from './NativeChartImageCapture';
import { NativeClipboard } from './NativeClipboard';
import { NativeDocumentPicker } from './NativeDocumentPicker';
import { NativeFileSystem } from './NativeFileSystem';
import { NativeHaptics } from './NativeHaptics';
import { NativeMicrophonePermission } from './NativeMicrophonePermission';
import { NativeNetworkMonitor } from './NativeNetworkMonitor';
import { NativeShareSheet } from './NativeShareSheet';
import { NativeSystemAppearance } from './NativeSystemAppearance';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { NativeWakeLock } from './NativeWakeLock';
import { NitroAudioRecorder } from './NitroAudioRecorder';

export function createNativeDeviceDependencies(): DeviceDependencies {
  const fileSystem = new NativeFileSystem();
  return {
    audioRecorder: new NitroAudioRecorder(),
    chartImageCapture: new NativeChartImageCapture(fileSystem),
    clipboard: new NativeClipboard(),
    documentPicker: new NativeDocumentPicker(fileSystem),
    fileSystem,
    haptics: new NativeHaptics(),
    microphonePermission: new NativeMicrophonePermission(),
    networkMonitor: new NativeNetworkMonitor(),
    shareSheet: new NativeShareSheet(),
    systemAppearance: new NativeSystemAppearance(),
    wakeLock: new NativeWakeLock(),
    EmbeddedVideoPlayer: NativeVideoPlayer,
  };
}
