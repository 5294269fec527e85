import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** True while a scroll view is dragged or decelerates. Default-mode timers do not fire then. */
  isInTrackingMode(): boolean;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('MainRunLoop');
