import type { DeviceDependencies } from '../../src/dependencies';
import {
  FakeChartImageCapture,
  FakeClipboard,
  FakeEmbeddedVideoPlayer,
  FakeHaptics,
  FakeMicrophonePermission,
  FakeShareSheet,
  FakeSystemAppearance,
  FakeWakeLock,
} from './deviceSpies';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';

export function createFakeDeviceDependencies() {
  const fileSystem = new FakeFileSystem();
  return {
    audioRecorder: new FakeAudioRecorder(fileSystem),
    chartImageCapture: new FakeChartImageCapture(fileSystem),
    clipboard: new FakeClipboard(),
    documentPicker: new FakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: new FakeHaptics(),
    microphonePermission: new FakeMicrophonePermission(),
    networkMonitor: new FakeNetworkMonitor(),
    shareSheet: new FakeShareSheet(fileSystem),
    systemAppearance: new FakeSystemAppearance(),
    wakeLock: new FakeWakeLock(),
    EmbeddedVideoPlayer: FakeEmbeddedVideoPlayer,
  } satisfies DeviceDependencies;
}

export type FakeDeviceDependencies = ReturnType<typeof createFakeDeviceDependencies>;
