// `npm run stack`: keeps a test stack running, for single test files to run against.
import { getLocalStack } from '../dev/stack/localStack';
import { startTestStack } from '../dev/stack/startTestStack';
import { runSupervised } from '../dev/stack/Supervisor';

void runSupervised(async (supervisor) => {
  const stack = getLocalStack('test');
  // A page that does not build is reported, and leaves the stack usable for other tests.
  await startTestStack(stack, supervisor, (error) => console.error(String(error)));
  console.log(`Preview ${stack.previewUrl}, web ${stack.webUrl}, logs in ${stack.logDirectory}`);
  console.log(`The test stack is ready (pid ${process.pid}). Ctrl-C stops it.`);
  await supervisor.waitForAbort();
});
