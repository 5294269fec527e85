import path from 'node:path';
import * as z from 'zod';
import { getStackAddresses, LOOPBACK_HOST } from './addresses';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** A `dev` stack keeps its data between runs. A `test` stack starts empty. */
type StackPurpose = 'dev' | 'test';

const DEFAULT_PORT_OFFSETS = { dev: 0, test: 50 };

const portOffsetSchema = z.coerce.number().int().min(0).max(20_000);

function readPortOffset(purpose: StackPurpose): number {
  const value = process.env.CUELIGHT_PORT_OFFSET ?? DEFAULT_PORT_OFFSETS[purpose];
  const result = portOffsetSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`CUELIGHT_PORT_OFFSET must be an integer in 0..20000, but is "${value}".`);
  }
  return result.data;
}

/** The addresses and directories of the stack that CUELIGHT_PORT_OFFSET selects. */
export function getLocalStack(purpose: StackPurpose, host = LOOPBACK_HOST) {
  const portOffset = readPortOffset(purpose);
  // Not a dot directory: the Functions emulator does not watch those.
  const directory = path.join(PROJECT_DIRECTORY, 'local', `${purpose}-${portOffset}`);
  return {
    ...getStackAddresses(host, portOffset),
    purpose,
    portOffset,
    directory,
    functionsDirectory: path.join(directory, 'functions'),
    webDirectory: path.join(directory, 'web'),
    previewDirectory: path.join(directory, 'preview'),
    sampleSlidesDirectory: path.join(directory, 'sample-slides'),
    // Vite allows one process per command and cache, so stacks cannot share the default one.
    viteCacheDirectory: path.join(directory, 'node_modules', '.vite'),
    logDirectory: path.join(directory, 'logs'),
    dataDirectory: path.join(directory, 'data'),
    mediaDirectory: path.join(directory, 'data', 'media'),
    emulatorDataDirectory: path.join(directory, 'data', 'emulators'),
  };
}

export type LocalStack = ReturnType<typeof getLocalStack>;
