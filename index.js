import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createFirebaseServices } from './src/native/createFirebaseServices';
import { createNativeDeviceDependencies } from './src/native/createNativeDeviceDependencies';
import { createStoreBilling } from './src/native/createStoreBilling';
import { reconnectWhenOnline } from './src/native/reconnectWhenOnline';
import { TusMediaStore } from './src/services/media/TusMediaStore';
import { parseAppConfiguration } from './src/utils/parseAppConfiguration';

// Babel replaces each of these expressions with its value when the bundle is built.
const { firebaseOptions, webUrl, mediaUrl } = parseAppConfiguration({
  CUELIGHT_FIREBASE_API_KEY: process.env.CUELIGHT_FIREBASE_API_KEY,
  CUELIGHT_FIREBASE_PROJECT_ID: process.env.CUELIGHT_FIREBASE_PROJECT_ID,
  CUELIGHT_FIREBASE_APP_ID: process.env.CUELIGHT_FIREBASE_APP_ID,
  CUELIGHT_MEDIA_ORIGIN: process.env.CUELIGHT_MEDIA_ORIGIN,
  CUELIGHT_WEB_HOST: process.env.CUELIGHT_WEB_HOST,
});

const firebase = createFirebaseServices(firebaseOptions);
const device = createNativeDeviceDependencies();
reconnectWhenOnline(firebase.firestore, device.networkMonitor);

const dependencies = {
  ...device,
  firebase,
  webUrl,
  mediaUrl,
  billing: createStoreBilling(),
  mediaStore: new TusMediaStore({
    mediaUrl,
    functions: firebase.functions,
    fileSystem: device.fileSystem,
    networkMonitor: device.networkMonitor,
    queueStorage: AsyncStorage,
  }),
};

function ProductionApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => ProductionApp);
