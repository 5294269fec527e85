import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { Billing } from './services/Billing';
import type { AudioRecorder } from './services/device/AudioRecorder';
import type { ChartImageCapture } from './services/device/ChartImageCapture';
import type { Clipboard } from './services/device/Clipboard';
import type { DocumentPicker } from './services/device/DocumentPicker';
import type { EmbeddedVideoPlayerProps } from './services/device/EmbeddedVideoPlayer';
import type { FileSystem } from './services/device/FileSystem';
import type { Haptics } from './services/device/Haptics';
import type { MicrophonePermission } from './services/device/MicrophonePermission';
import type { NetworkMonitor } from './services/device/NetworkMonitor';
import type { ShareSheet } from './services/device/ShareSheet';
import type { SystemAppearance } from './services/device/SystemAppearance';
import type { WakeLock } from './services/device/WakeLock';
import type { FirebaseServices } from './services/firebaseServices';
import type { MediaStore } from './services/media/MediaStore';

/** Adapters over the device's own features. */
export interface DeviceDependencies {
  audioRecorder: AudioRecorder;
  chartImageCapture: ChartImageCapture<View>;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  microphonePermission: MicrophonePermission;
  networkMonitor: NetworkMonitor;
  shareSheet: ShareSheet;
  systemAppearance: SystemAppearance;
  wakeLock: WakeLock;
  /** Fills its parent. */
  EmbeddedVideoPlayer: ComponentType<EmbeddedVideoPlayerProps>;
}

/** Everything that an entry point hands to `App`. */
export interface AppDependencies extends DeviceDependencies {
  firebase: FirebaseServices;
  billing: Billing;
  mediaStore: MediaStore;
  /** The origin of the web pages, without a trailing slash. */
  webUrl: string;
  /** The origin of the media server, without a trailing slash. */
  mediaUrl: string;
}
