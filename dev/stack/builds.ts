import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import * as esbuild from 'esbuild';
import {
  CONVERSION_ENTRY_POINTS,
  getBuildOptions,
  writePackageManifest,
} from '../../functions/bundling';
import { createStoreEnvironment } from '../stores/storeEnvironment';
import { getFunctionsEnvironment, getSelectionEnvironment } from './environment';
import { PROJECT_DIRECTORY, type LocalStack } from './localStack';

export const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite');
export const PREVIEW_CONFIG_PATH = 'dev/preview/vite.config.mts';

export function getFunctionsBuildOptions(stack: LocalStack): esbuild.BuildOptions {
  const index = path.join(__dirname, 'emulatorFunctions.ts');
  return getBuildOptions({ index, ...CONVERSION_ENTRY_POINTS }, stack.functionsDirectory);
}

export async function buildFunctions(stack: LocalStack): Promise<void> {
  await esbuild.build(getFunctionsBuildOptions(stack));
  await writePackageManifest(stack.functionsDirectory);

  const variables = {
    ...getFunctionsEnvironment(stack),
    ...createStoreEnvironment(stack.storeUrl),
  };
  const variableLines = Object.entries(variables).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  // The emulator asks Secret Manager for any declared secret that `.secret.local` lacks.
  for (const fileName of ['.env.local', '.secret.local']) {
    await writeFile(path.join(stack.functionsDirectory, fileName), variableLines.join(''));
  }

  // npm installs a dependency there when the root has another version of it.
  const workspaceModulesDirectory = path.join(PROJECT_DIRECTORY, 'functions/node_modules');
  const linkPath = path.join(stack.functionsDirectory, 'node_modules');
  await rm(linkPath, { force: true });
  if (existsSync(workspaceModulesDirectory)) {
    await symlink(workspaceModulesDirectory, linkPath, 'dir');
  }
}

export function getWebBuildArguments(stack: LocalStack): string[] {
  return ['build', '--config', 'dev/web/vite.config.ts', '--outDir', stack.webDirectory];
}

async function runVite(stack: LocalStack, args: string[], signal: AbortSignal): Promise<void> {
  await promisify(execFile)(VITE_PATH, [...args, '--logLevel', 'error'], {
    cwd: PROJECT_DIRECTORY,
    signal,
    env: { ...process.env, ...getSelectionEnvironment(stack) },
  });
}

export function buildWeb(stack: LocalStack, signal: AbortSignal): Promise<void> {
  return runVite(stack, getWebBuildArguments(stack), signal);
}

export function buildPreview(stack: LocalStack, signal: AbortSignal): Promise<void> {
  const args = ['build', '--config', PREVIEW_CONFIG_PATH, '--outDir', stack.previewDirectory];
  return runVite(stack, args, signal);
}
