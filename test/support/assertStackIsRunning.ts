import { getLocalStack } from '../../dev/stack/localStack';
import { isPortInUse } from '../../dev/stack/ports';

/** The global set-up of each test runner. */
export default async function assertStackIsRunning(): Promise<void> {
  const stack = getLocalStack('test');
  if (!(await isPortInUse(stack.host, stack.ports.hub))) {
    throw new Error(
      `No test stack runs at port offset ${stack.portOffset}: run \`npm run stack\`.`,
    );
  }
}
