// `npm run dev -- [--host <address>] [--reset]`: the whole product on this computer.
import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEV_LOGINS } from '../dev/seed/devLogins';
import { LOOPBACK_HOST } from '../dev/stack/addresses';
import {
  getAdminEnvironment,
  getFunctionsEnvironment,
  getSelectionEnvironment,
} from '../dev/stack/environment';
import { getLocalStack, PROJECT_DIRECTORY, type LocalStack } from '../dev/stack/localStack';
import { listMissingOptionalPrograms } from '../dev/stack/prerequisites';
import { prepareStack, startBackend } from '../dev/stack/startBackend';
import { startMetro } from '../dev/stack/startMetro';
import { servePreviewSource } from '../dev/stack/previewServers';
import { runSupervised } from '../dev/stack/Supervisor';
import { watchFunctions, watchWeb } from '../dev/stack/watchers';
import { runCommand } from './runCommand';

function assertIsOwnAddress(host: string): void {
  const ownAddresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .map(({ address }) => address)
    .filter(isIPv4);
  if (!ownAddresses.includes(host)) {
    throw new Error(
      `--host ${host} is not an address of this computer: ${ownAddresses.join(', ')}.`,
    );
  }
}

function printSummary(stack: LocalStack): void {
  console.log(`
Cuelight is running.

  Presenter app   ${stack.previewUrl}/phone.html
  Audience page   ${stack.webUrl}
  Projector       ${stack.webUrl}/projector
  Web presenter   ${stack.webUrl}/presenter
  Mail inbox      ${stack.mailInboxUrl}

  Pro login       ${DEV_LOGINS.pro.email}   ${DEV_LOGINS.pro.password}
  Free login      ${DEV_LOGINS.free.email}  ${DEV_LOGINS.free.password}

  Metro           ${stack.metroUrl}
  Media server    ${stack.mediaUrl}
  Auth            ${stack.authUrl}
  Firestore       ${stack.firestoreUrl}
  Functions       ${stack.functionsUrl}
  Logs            ${path.relative(PROJECT_DIRECTORY, stack.logDirectory)}

Ctrl-C saves the data and stops everything.`);
}

void runSupervised(async (supervisor) => {
  const { values: options } = parseArgs({
    options: {
      host: { type: 'string', default: LOOPBACK_HOST },
      reset: { type: 'boolean', default: false },
    },
  });
  assertIsOwnAddress(options.host);
  const stack = getLocalStack('dev', options.host);
  await prepareStack(stack, { keepData: !options.reset });
  listMissingOptionalPrograms().forEach((warning) => console.warn(warning));
  if (stack.host !== LOOPBACK_HOST) {
    console.warn(`Anyone who can reach ${stack.host} can read and change the local data.`);
  }

  console.log('Starting the emulators and servers…');
  await watchFunctions(stack, supervisor);
  await Promise.all([
    startBackend(stack, supervisor),
    watchWeb(stack, supervisor),
    servePreviewSource(stack, supervisor),
    startMetro(stack, supervisor),
  ]);

  Object.assign(process.env, getSelectionEnvironment(stack));
  const seedArguments = ['--import', 'tsx', 'dev/seed/seed.ts'];
  if (!(await runCommand(process.execPath, seedArguments, supervisor.signal))) {
    throw new Error(`The sample data could not be created. See the logs in ${stack.logDirectory}`);
  }

  supervisor.startProcess(stack, {
    name: 'schedules',
    command: process.execPath,
    args: ['--import', 'tsx', 'dev/stack/runSchedules.ts'],
    environment: { ...getAdminEnvironment(stack), ...getFunctionsEnvironment(stack) },
  });

  printSummary(stack);
  await supervisor.waitForAbort();
});
