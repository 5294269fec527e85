// Usage: runOnTestStack.ts <command> [args…]. Starts a test stack, runs the command, and stops it.
import { getLocalStack } from '../dev/stack/localStack';
import { startTestStack } from '../dev/stack/startTestStack';
import { runSupervised } from '../dev/stack/Supervisor';
import { runCommand } from './runCommand';

void runSupervised(async (supervisor) => {
  const [command, ...args] = process.argv.slice(2);
  if (command === undefined) {
    throw new Error('Expected a command as the first argument.');
  }
  const stack = getLocalStack('test');
  console.log(`Starting the test stack. Its logs are in ${stack.logDirectory}`);
  await startTestStack(stack, supervisor);
  process.exitCode = (await runCommand(command, args, supervisor.signal)) ? 0 : 1;
});
