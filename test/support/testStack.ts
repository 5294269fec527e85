import { getAdminEnvironment, getFunctionsEnvironment } from '../../dev/stack/environment';
import { getLocalStack } from '../../dev/stack/localStack';

/** The addresses and directories of the stack that this test run uses. */
export const testStack = getLocalStack('test', process.env.CUELIGHT_HOST);

// Server code that a test calls in its own process reads the same configuration as the emulator's.
Object.assign(process.env, getAdminEnvironment(testStack), getFunctionsEnvironment(testStack));
