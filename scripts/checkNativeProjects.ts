// `npm run check:native`: the steps of a native build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as z from 'zod';
import { PROJECT_DIRECTORY } from '../dev/stack/localStack';
import { runSupervised } from '../dev/stack/Supervisor';
import { codegenConfig } from '../package.json';

const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const linkedPlatformsSchema = z.object({
  android: z.object({}).nullish(),
  ios: z.object({}).nullish(),
});

const autolinkingSchema = z.object({
  project: linkedPlatformsSchema,
  dependencies: z.record(z.string(), z.object({ platforms: linkedPlatformsSchema })),
});

function readOutput(command: string, args: string[]): string {
  return execFileSync(command, args, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
}

function checkAutolinking(): void {
  const output = readOutput('react-native', ['config']);
  const { project, dependencies } = autolinkingSchema.parse(JSON.parse(output));
  for (const platform of ['android', 'ios'] as const) {
    if (!project[platform]) {
      throw new Error(`Autolinking found no ${platform} project.`);
    }
    const unlinkedNames = Object.entries(dependencies)
      .filter(([, { platforms }]) => !platforms[platform])
      .map(([name]) => name);
    if (unlinkedNames.length > 0) {
      throw new Error(`Not linked on ${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`Autolinking links ${Object.keys(dependencies).length} libraries on both platforms.`);
}

async function checkCodegen(outputDirectory: string): Promise<void> {
  readOutput(process.execPath, [
    CODEGEN_SCRIPT_PATH,
    '-p',
    '.',
    '-t',
    'all',
    '-o',
    outputDirectory,
  ]);
  const generatedPaths = await readdir(outputDirectory, { recursive: true });
  const generatedNames = generatedPaths.map((generatedPath) => path.basename(generatedPath));

  const specFileNames = await readdir(path.join(PROJECT_DIRECTORY, codegenConfig.jsSrcsDir));
  const javaFileNames = specFileNames.map((fileName) => `${path.parse(fileName).name}Spec.java`);
  for (const expectedName of [...javaFileNames, `${codegenConfig.name}-generated.mm`]) {
    if (!generatedNames.includes(expectedName)) {
      throw new Error(`Codegen did not generate ${expectedName}.`);
    }
  }
  console.log(`Codegen generates both platforms' code for ${specFileNames.join(', ')}.`);
}

void runSupervised(async (supervisor) => {
  checkAutolinking();
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-codegen-'));
  supervisor.onStop(() => rm(outputDirectory, { recursive: true, force: true }));
  await checkCodegen(outputDirectory);
});
