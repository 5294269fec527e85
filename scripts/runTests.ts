// `npm test -- [unit] [emulator] [screen] [browser]`: runs the suites, each on a stack of its own.
import { availableParallelism } from 'node:os';
import { findChromium } from '../dev/stack/prerequisites';
import { runSupervised } from '../dev/stack/Supervisor';
import { runCommand } from './runCommand';

// Tests often wait for the emulators, so one worker more than cores pays off, up to four.
const WORKER_COUNT = Math.min(availableParallelism() + 1, 4);

// The Firestore emulator keeps the listeners of closed pages and evaluates them on every write.
// After about 80 browser tests it is slow enough to fail some, so each shard gets a new stack.
const BROWSER_SHARDS = ['1/3', '2/3', '3/3'];

function createStackRun(name: string, ...commandLine: string[]) {
  const args = ['--import', 'tsx', 'scripts/runOnTestStack.ts', ...commandLine];
  return { name, command: process.execPath, args };
}

const RUNS = [
  {
    name: 'unit',
    command: 'vitest',
    args: ['run', '--project=unit', `--maxWorkers=${Math.floor(WORKER_COUNT / 2)}`],
  },
  createStackRun('emulator', 'vitest', 'run', '--project=emulator', `--maxWorkers=${WORKER_COUNT}`),
  createStackRun('screen', 'jest', `--maxWorkers=${WORKER_COUNT}`),
  ...BROWSER_SHARDS.map((shard) =>
    createStackRun(
      'browser',
      'playwright',
      'test',
      '--project=e2e',
      `--shard=${shard}`,
      `--workers=${WORKER_COUNT}`,
    ),
  ),
];

function selectRuns(requestedNames: string[]) {
  const suiteNames = [...new Set(RUNS.map(({ name }) => name))];
  const unknownName = requestedNames.find((name) => !suiteNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown suite "${unknownName}". Expected ${suiteNames.join(', ')}.`);
  }
  return RUNS.filter(({ name }) => requestedNames.length === 0 || requestedNames.includes(name));
}

async function runInSequence(runs: typeof RUNS, signal: AbortSignal) {
  const results = [];
  for (const { name, command, args } of runs) {
    const startMs = performance.now();
    const hasPassed = await runCommand(command, args, signal);
    results.push({ name, hasPassed, seconds: Math.round((performance.now() - startMs) / 1000) });
  }
  return results;
}

void runSupervised(async ({ signal }) => {
  const runs = selectRuns(process.argv.slice(2));
  if (runs.some(({ name }) => name === 'browser')) {
    // Fails now rather than after the other suites.
    findChromium();
  }

  // The unit suite needs no stack, so it uses the CPU time that the others spend waiting for theirs.
  const unitRuns = runs.filter(({ name }) => name === 'unit');
  const stackRuns = runs.filter(({ name }) => name !== 'unit');
  const resultLists = await Promise.all([
    runInSequence(unitRuns, signal),
    runInSequence(stackRuns, signal),
  ]);
  const results = resultLists.flat();

  console.log();
  for (const { name, hasPassed, seconds } of results) {
    console.log(`${name.padEnd(9)}${hasPassed ? 'passed' : 'FAILED'} in ${seconds} s`);
  }
  process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
});
