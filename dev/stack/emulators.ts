import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { PROJECT_ID } from './addresses';
import { PROJECT_DIRECTORY, type LocalStack } from './localStack';
import type { Supervisor } from './Supervisor';

export const EMULATORS_PROCESS_NAME = 'emulators';

/** The deployed firebase.json, with the stack's own directories and ports. */
function createFirebaseConfig({ host, ports, ...stack }: LocalStack) {
  // The deployed content security policy allows https: sources, and the stack speaks http.
  const headers = firebaseConfig.hosting.headers.map((rule) => ({
    ...rule,
    headers: rule.headers.map(({ key, value }) => ({
      key,
      value: value.replaceAll('https:;', `https: http://${host}:*;`),
    })),
  }));
  return {
    firestore: { rules: path.join(PROJECT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: {
      source: path.relative(stack.directory, stack.functionsDirectory),
      runtime: firebaseConfig.functions.runtime,
    },
    hosting: {
      ...firebaseConfig.hosting,
      public: path.relative(stack.directory, stack.webDirectory),
      headers,
    },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hosting: { host, port: ports.hosting },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests use project ids of their own.
      singleProjectMode: false,
    },
  };
}

/**
 * Gives the CLI settings of its own. It then has no Google login to hand to the functions, and
 * skips fetching its message of the day, which it believes to be fresh.
 */
async function writeCliSettings(settingsDirectory: string): Promise<void> {
  const settingsPath = path.join(settingsDirectory, 'configstore', 'firebase-tools.json');
  await mkdir(path.dirname(settingsPath), { recursive: true });
  await writeFile(settingsPath, JSON.stringify({ motd: { fetched: Date.now() } }));
}

function getCliEnvironment(stack: LocalStack, temporaryDirectory: string): NodeJS.ProcessEnv {
  const hubUrl = `http://${stack.host}:${stack.ports.hub}`;
  return {
    // The CLI finds its hub through a file in TMPDIR that is named after the project alone.
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,

    // These keep the CLI off the network. Hosting calls the two APIs even for a demo project.
    FIREBASE_API_URL: hubUrl,
    FIREBASE_HOSTING_API_URL: hubUrl,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',

    // By default, discovery picks a random port and allows 10 s, too little on a busy machine.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',

    // Each concurrent call of a function takes a worker process of about 120 MB.
    FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '6',
    JAVA_TOOL_OPTIONS:
      process.env.JAVA_TOOL_OPTIONS ?? '-Xms1g -Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
  };
}

/** The outcome of each time that the emulator has loaded the functions, oldest first. */
export function parseFunctionLoads(log: string): { hasFailed: boolean }[] {
  const matches = log.matchAll(/(Loaded|Failed to load) functions? definitions? from source/g);
  return Array.from(matches, ([, outcome]) => ({ hasFailed: outcome !== 'Loaded' }));
}

export async function startEmulators(stack: LocalStack, supervisor: Supervisor): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-'));
  supervisor.onStop(() => rm(temporaryDirectory, { recursive: true, force: true }));
  await writeCliSettings(temporaryDirectory);
  await writeFile(
    path.join(stack.directory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(stack), null, 2),
  );

  const args = ['emulators:start', '--project', PROJECT_ID];
  args.push('--only', 'auth,firestore,functions,hosting');
  if (stack.purpose === 'dev') {
    await mkdir(stack.emulatorDataDirectory, { recursive: true });
    args.push('--import', stack.emulatorDataDirectory, '--export-on-exit');
  }
  const emulators = supervisor.startProcess(stack, {
    name: EMULATORS_PROCESS_NAME,
    command: 'firebase',
    args,
    environment: getCliEnvironment(stack, temporaryDirectory),
    workingDirectory: stack.directory,
  });

  await emulators.waitUntilReady(() => emulators.readLog().includes('All emulators ready'));
  // The CLI reports that it is ready even then.
  if (parseFunctionLoads(emulators.readLog()).some((load) => load.hasFailed)) {
    throw new Error(`The functions failed to load:\n${emulators.readLog()}`);
  }
}
