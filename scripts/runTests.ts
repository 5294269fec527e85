// `npm test -- [unit] [emulator] [screen] [browser]`: runs the suites on new test stacks.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { findChromium } from '../dev/stack/prerequisites';
import { runSupervised, type Supervisor } from '../dev/stack/Supervisor';
import { selectGroups, type TestGroup, type TestRunResult } from './testGroups';

async function runGroup(group: TestGroup, supervisor: Supervisor) {
  const child = fork(path.join(__dirname, 'runTestGroup.ts'), [JSON.stringify(group)]);
  const results: TestRunResult[] = [];
  child.on('message', (result: TestRunResult) => results.push(result));
  const closed = once(child, 'close');
  supervisor.onStop(() => child.kill('SIGINT') && closed);
  const [exitCode] = await closed;
  return { results, hasPassed: exitCode === 0 && results.length === group.runs.length };
}

void runSupervised(async (supervisor) => {
  const groups = selectGroups(process.argv.slice(2));
  if (groups.some(({ runs }) => runs.some(({ suite }) => suite === 'browser'))) {
    // Fails now rather than after the other suites.
    findChromium();
  }

  const outcomes = await Promise.all(groups.map((group) => runGroup(group, supervisor)));

  console.log();
  for (const { suite, hasPassed, seconds } of outcomes.flatMap(({ results }) => results)) {
    console.log(`${suite.padEnd(9)}${hasPassed ? 'passed' : 'FAILED'} in ${seconds} s`);
  }
  const hasPassed = outcomes.every((outcome) => outcome.hasPassed);
  console.log(hasPassed ? 'All tests passed.' : 'The test run FAILED.');
  process.exitCode = hasPassed ? 0 : 1;
});
