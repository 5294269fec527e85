import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppDependencies, DeviceDependencies } from '../src/dependencies';
import type { FirebaseServices } from '../src/services/firebaseServices';
import { TusMediaStore } from '../src/services/media/TusMediaStore';
import { FakeBilling } from './FakeBilling';
import type { StackAddresses } from './stack/addresses';

/** Completes a device's adapters with the local stack's media server and a fake store. */
export function createDevDependencies<Device extends DeviceDependencies>(
  device: Device,
  firebase: FirebaseServices,
  { webUrl, mediaUrl }: StackAddresses,
) {
  return {
    ...device,
    firebase,
    webUrl,
    mediaUrl,
    billing: new FakeBilling(),
    mediaStore: new TusMediaStore({
      mediaUrl,
      functions: firebase.functions,
      fileSystem: device.fileSystem,
      networkMonitor: device.networkMonitor,
      queueStorage: AsyncStorage,
    }),
  } satisfies AppDependencies;
}
