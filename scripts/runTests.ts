// `npm test -- [unit] [emulator] [screen] [browser]`: runs the suites on a new test stack.
import { availableParallelism } from 'node:os';
import { getLocalStack } from '../dev/stack/localStack';
import { findChromium } from '../dev/stack/prerequisites';
import { startTestStack } from '../dev/stack/startTestStack';
import { runSupervised, type Supervisor } from '../dev/stack/Supervisor';
import { runCommand } from './runCommand';

// Tests often wait for the emulators, so one worker more than cores pays off, up to four.
const WORKER_COUNT = Math.min(availableParallelism() + 1, 4);
const UNIT_WORKER_COUNT = Math.floor(WORKER_COUNT / 2);

const SUITES = [
  {
    name: 'unit',
    command: 'vitest',
    args: ['run', '--project=unit*', `--maxWorkers=${UNIT_WORKER_COUNT}`],
  },
  {
    name: 'emulator',
    command: 'vitest',
    args: ['run', '--project=emulator', `--maxWorkers=${WORKER_COUNT}`],
  },
  { name: 'screen', command: 'jest', args: [`--maxWorkers=${WORKER_COUNT}`] },
  {
    name: 'browser',
    command: 'playwright',
    args: ['test', '--project=e2e*', `--workers=${WORKER_COUNT}`],
  },
];

type Suite = (typeof SUITES)[number];

function selectSuites(requestedNames: string[]): Suite[] {
  const suiteNames = SUITES.map(({ name }) => name);
  const unknownName = requestedNames.find((name) => !suiteNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown suite "${unknownName}". Expected ${suiteNames.join(', ')}.`);
  }
  return SUITES.filter(({ name }) => requestedNames.length === 0 || requestedNames.includes(name));
}

async function runSuite({ name, command, args }: Suite, signal: AbortSignal) {
  const startMs = performance.now();
  const hasPassed = await runCommand(command, args, signal);
  return { name, hasPassed, seconds: Math.round((performance.now() - startMs) / 1000) };
}

async function runSuitesOnStack(suites: Suite[], supervisor: Supervisor) {
  if (suites.length === 0) return [];
  const stack = getLocalStack('test');
  console.log(`Starting the test stack. Its logs are in ${stack.logDirectory}`);
  await startTestStack(stack, supervisor);

  const results = [];
  for (const suite of suites) {
    results.push(await runSuite(suite, supervisor.signal));
  }
  return results;
}

void runSupervised(async (supervisor) => {
  const suites = selectSuites(process.argv.slice(2));
  if (suites.some(({ name }) => name === 'browser')) {
    // Fails now rather than after the other suites.
    findChromium();
  }

  // The unit suite needs no stack, so it uses the CPU time that the others spend waiting for it.
  const unitSuites = suites.filter(({ name }) => name === 'unit');
  const stackSuites = suites.filter(({ name }) => name !== 'unit');
  const resultLists = await Promise.all([
    ...unitSuites.map((suite) => runSuite(suite, supervisor.signal)),
    runSuitesOnStack(stackSuites, supervisor),
  ]);
  const results = resultLists.flat();

  console.log();
  for (const { name, hasPassed, seconds } of results) {
    console.log(`${name.padEnd(9)}${hasPassed ? 'passed' : 'FAILED'} in ${seconds} s`);
  }
  process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
});
