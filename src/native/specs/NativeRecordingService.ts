import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the foreground service without which Android mutes a backgrounded app's microphone. */
  start(notificationTitle: string): Promise<void>;
  stop(): void;
  /** True during a call, or while Android feeds silence to a capture of this or another app. */
  isAnyCaptureSilenced(): boolean;
}

/** Null on iOS, where the `audio` background mode keeps the recorder running. */
export default TurboModuleRegistry.get<Spec>('RecordingService');
