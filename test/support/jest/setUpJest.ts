import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules } from 'react-native';
import { closeClients } from '../clients';
import { deleteAdminApps } from '../deleteAdminApps';
import { EMULATOR_RETRY_COUNT } from '../emulatorRetryCount';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-video ships no mock, and reads this native module when it is imported.
NativeModules.VideoManager = { seekCmd: jest.fn(), setFullScreenCmd: jest.fn() };

// The preset ends every animation after 16 ms, so a skeleton's loop would render 60 times a second.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// gRPC reads a stack for each channel, and mapping Firestore's frames parses a large source map.
const prepareMappedStackTrace = Error.prepareStackTrace;
Error.prepareStackTrace = (error, frames) =>
  prepareMappedStackTrace?.(
    error,
    frames.filter((frame) => !/node_modules\/@(firebase|grpc)\//.test(frame.getFileName() ?? '')),
  );

// react-native-modal causes this warning in every test file that opens a modal.
const printWarning = console.warn;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...args);
  }
};

configure({ asyncUtilTimeout: 30_000 });
jest.retryTimes(EMULATOR_RETRY_COUNT, { logErrorsBeforeRetry: true });

beforeAll(() => {
  // The emulators push snapshots at any time, so React must not expect every update inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  // Unmount first, so that no component uses a client after it is closed.
  await cleanupAsync();
  await closeClients();
  await AsyncStorage.clear();
});

afterAll(deleteAdminApps);
