// `npm run stack:rebuild -- [functions] [web] [preview]`: updates the running test stack.
import { readFileSync } from 'node:fs';
import { buildFunctions, buildPreview, buildWeb } from '../dev/stack/builds';
import { EMULATORS_PROCESS_NAME, parseFunctionLoads } from '../dev/stack/emulators';
import { getLocalStack, type LocalStack } from '../dev/stack/localStack';
import { getLogPath } from '../dev/stack/startProcess';
import { runSupervised } from '../dev/stack/Supervisor';
import { waitUntil } from '../dev/waitUntil';
import assertStackIsRunning from '../test/support/assertStackIsRunning';

async function reloadFunctions(stack: LocalStack): Promise<void> {
  const logPath = getLogPath(stack, EMULATORS_PROCESS_NAME);
  const readLoads = () => parseFunctionLoads(readFileSync(logPath, 'utf8'));
  const previousLoadCount = readLoads().length;
  await buildFunctions(stack);
  const load = await waitUntil(() => readLoads()[previousLoadCount], {
    description: 'the emulator to reload the functions',
  });
  if (load.hasFailed) {
    throw new Error(`The functions failed to load; see ${logPath}`);
  }
}

const BUILDS = new Map<string, typeof buildWeb>([
  ['functions', reloadFunctions],
  ['web', buildWeb],
  ['preview', buildPreview],
]);

void runSupervised(async ({ signal }) => {
  const stack = getLocalStack('test');
  await assertStackIsRunning();
  const requestedTargets = process.argv.slice(2);
  for (const target of requestedTargets.length > 0 ? requestedTargets : BUILDS.keys()) {
    const build = BUILDS.get(target);
    if (!build) {
      throw new Error(`Unknown target "${target}". Expected ${[...BUILDS.keys()].join(', ')}.`);
    }
    await build(stack, signal);
    console.log(`Rebuilt ${target}.`);
  }
});
