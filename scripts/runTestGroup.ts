// A child process of runTests.ts. Its argument is a TestGroup as JSON; it sends each TestRunResult.
import { getLocalStack } from '../dev/stack/localStack';
import { startTestStack } from '../dev/stack/startTestStack';
import { runSupervised } from '../dev/stack/Supervisor';
import { runCommand } from './runCommand';
import type { TestGroup, TestRunResult } from './testGroups';

void runSupervised(async (supervisor) => {
  const { portIncrement, runs } = JSON.parse(process.argv[2] ?? '') as TestGroup;
  if (portIncrement !== null) {
    // The test runners inherit the variable, and find their stack by it.
    process.env.CUELIGHT_PORT_OFFSET = String(getLocalStack('test').portOffset + portIncrement);
    const stack = getLocalStack('test');
    console.log(`Starting a test stack. Its logs are in ${stack.logDirectory}`);
    await startTestStack(stack, supervisor);
  }

  for (const { suite, command, args } of runs) {
    const startMs = performance.now();
    const hasPassed = await runCommand(command, args, supervisor.signal);
    const seconds = Math.round((performance.now() - startMs) / 1000);
    process.send?.({ suite, hasPassed, seconds } satisfies TestRunResult);
    if (!hasPassed) process.exitCode = 1;
  }
});
