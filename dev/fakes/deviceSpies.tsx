// Fakes that only record how the app used them.
import { View } from 'react-native';

import type { ChartImageCapture } from '../../src/services/device/ChartImageCapture';
import type { Clipboard } from '../../src/services/device/Clipboard';
import type { EmbeddedVideoPlayerProps } from '../../src/services/device/EmbeddedVideoPlayer';
import type { HapticEffect, Haptics } from '../../src/services/device/Haptics';
import type {
  MicrophonePermission,
  MicrophonePermissionStatus,
} from '../../src/services/device/MicrophonePermission';
import type { SharedFile, SharedLink, ShareSheet } from '../../src/services/device/ShareSheet';
import type { SystemAppearance } from '../../src/services/device/SystemAppearance';
import type { WakeLock } from '../../src/services/device/WakeLock';
import type { ColorScheme } from '../../src/styles/designTokens';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakeShareSheet implements ShareSheet {
  readonly sharedLinks: SharedLink[] = [];
  /** `content` is read at the time of sharing, since the app may delete the file afterwards. */
  readonly sharedFiles: (SharedFile & { content: Buffer })[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareLink(link: SharedLink): Promise<void> {
    this.sharedLinks.push(link);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push({ ...file, content: this.fileSystem.readFile(file.path) });
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

export class FakeSystemAppearance implements SystemAppearance {
  scheme: ColorScheme | null = null;

  overrideColorScheme(scheme: ColorScheme | null): void {
    this.scheme = scheme;
  }
}

export class FakeWakeLock implements WakeLock {
  private holderCount = 0;

  get isHeld(): boolean {
    return this.holderCount > 0;
  }

  acquire(): () => void {
    this.holderCount += 1;
    return () => {
      this.holderCount -= 1;
    };
  }
}

export class FakeMicrophonePermission implements MicrophonePermission {
  /** What the next request resolves to. */
  status: MicrophonePermissionStatus = 'granted';
  requestCount = 0;
  openSettingsCount = 0;

  async request(): Promise<MicrophonePermissionStatus> {
    this.requestCount += 1;
    return this.status;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

export class FakeChartImageCapture implements ChartImageCapture<View> {
  captureCount = 0;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async captureView(): Promise<string> {
    this.captureCount += 1;
    const path = `${this.fileSystem.cacheDirectory}/chart-${this.captureCount}.png`;
    await this.fileSystem.writeTextFile(path, 'fake chart image');
    return path;
  }
}

/** A test finds it by `embedUrl` as its test id, and fails it with `fireEvent(player, 'error')`. */
export function FakeEmbeddedVideoPlayer({ embedUrl, title }: EmbeddedVideoPlayerProps) {
  return <View accessible aria-label={title} testID={embedUrl} />;
}
