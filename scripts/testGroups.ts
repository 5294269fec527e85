import { availableParallelism } from 'node:os';

// For each group. Tests often wait for the emulators, so more workers than cores pay off.
const WORKER_COUNT = Math.min(Math.ceil(availableParallelism() / 2) + 1, 4);

export interface TestRun {
  suite: string;
  command: string;
  args: string[];
}

export interface TestRunResult {
  suite: string;
  hasPassed: boolean;
  seconds: number;
}

/** Runs that take place in sequence, while the other groups run too. */
export interface TestGroup {
  /** Added to the test stack's port offset, or `null` if the runs need no stack. */
  portIncrement: number | null;
  runs: TestRun[];
}

function createVitestRun(suite: string, workerCount: number): TestRun {
  const args = ['run', `--project=${suite}*`, `--maxWorkers=${workerCount}`];
  return { suite, command: 'vitest', args };
}

function createBrowserRun(shard: string): TestRun {
  const args = ['test', '--project=e2e', `--shard=${shard}`, `--workers=${WORKER_COUNT}`];
  return { suite: 'browser', command: 'playwright', args };
}

const SCREEN_RUN = { suite: 'screen', command: 'jest', args: [`--maxWorkers=${WORKER_COUNT}`] };

// The Firestore emulator keeps the listeners of closed pages and evaluates them on every write,
// so each stack takes half of the browser tests, and takes them last.
const GROUPS: TestGroup[] = [
  { portIncrement: null, runs: [createVitestRun('unit', WORKER_COUNT - 1)] },
  { portIncrement: 0, runs: [createVitestRun('emulator', WORKER_COUNT), createBrowserRun('2/2')] },
  { portIncrement: 25, runs: [SCREEN_RUN, createBrowserRun('1/2')] },
];

/** The groups that run `requestedSuites`, or every suite if there is none. */
export function selectGroups(requestedSuites: string[]): TestGroup[] {
  const suites = new Set(GROUPS.flatMap(({ runs }) => runs.map(({ suite }) => suite)));
  const unknownSuite = requestedSuites.find((suite) => !suites.has(suite));
  if (unknownSuite !== undefined) {
    throw new Error(`Unknown suite "${unknownSuite}". Expected ${[...suites].join(', ')}.`);
  }
  const isSelected = ({ suite }: TestRun) =>
    requestedSuites.length === 0 || requestedSuites.includes(suite);
  return GROUPS.map((group) => ({ ...group, runs: group.runs.filter(isSelected) })).filter(
    ({ runs }) => runs.length > 0,
  );
}
