import * as esbuild from 'esbuild';
import { getFunctionsBuildOptions, getWebBuildArguments, VITE_PATH } from './builds';
import { getSelectionEnvironment } from './environment';
import type { LocalStack } from './localStack';
import type { Supervisor } from './Supervisor';

/** Rebuilds the functions when their source changes. The emulator then reloads them. */
export async function watchFunctions(stack: LocalStack, supervisor: Supervisor): Promise<void> {
  const context = await esbuild.context({ ...getFunctionsBuildOptions(stack), logLevel: 'error' });
  supervisor.onStop(() => context.dispose());
  await context.watch();
}

/** Builds the web pages for the Hosting emulator, and again when their source changes. */
export async function watchWeb(stack: LocalStack, supervisor: Supervisor): Promise<void> {
  const builder = supervisor.startProcess(stack, {
    name: 'web',
    command: VITE_PATH,
    args: [...getWebBuildArguments(stack), '--watch'],
    environment: getSelectionEnvironment(stack),
  });
  await builder.waitUntilReady(() => /built in|error/i.test(builder.readLog()));
}
