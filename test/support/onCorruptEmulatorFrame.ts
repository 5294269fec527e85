import { onLog } from 'firebase/app';
// onLog reaches only the loggers that exist when it is called.
import 'firebase/firestore';

const CORRUPT_FRAME_PATTERN = /resource-exhausted.*Received message larger than max/;

/**
 * The Firestore emulator occasionally corrupts a gRPC listen stream. The SDK reads a bogus message
 * length, takes that for an exhausted quota, and reconnects only after about 60 s.
 * https://github.com/firebase/firebase-tools/issues/8654
 */
export function onCorruptEmulatorFrame(listener: () => void): void {
  onLog(
    ({ message }) => {
      if (CORRUPT_FRAME_PATTERN.test(message)) {
        listener();
      }
    },
    { level: 'error' },
  );
}
