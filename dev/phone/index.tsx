// The entry point of debug builds. Release builds start from the root's index.js.
import { AppRegistry, TurboModuleRegistry, type TurboModule } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createFirebaseServices } from '../../src/native/createFirebaseServices';
import { createNativeDeviceDependencies } from '../../src/native/createNativeDeviceDependencies';
import { reconnectWhenOnline } from '../../src/native/reconnectWhenOnline';
import { connectToEmulators } from '../connectToEmulators';
import { createDevDependencies } from '../createDevDependencies';
import { FIREBASE_OPTIONS } from '../stack/addresses';
import { findStackAddresses } from './findStackAddresses';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
const addresses = findStackAddresses(sourceCode.getConstants().scriptURL);
const firebase = connectToEmulators(createFirebaseServices(FIREBASE_OPTIONS), addresses);
const dependencies = createDevDependencies(createNativeDeviceDependencies(), firebase, addresses);
reconnectWhenOnline(firebase.firestore, dependencies.networkMonitor);

function DevApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => DevApp);
