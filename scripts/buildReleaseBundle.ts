// `npm run bundle:android`, `npm run bundle:ios`: the release bundle, as Hermes bytecode.
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import appVariableNames from '../appVariableNames.json';
import { PROJECT_DIRECTORY } from '../dev/stack/localStack';
import { runSupervised } from '../dev/stack/Supervisor';
import { findBundleLeaks, type BundledModule } from './findBundleLeaks';
import { runCommand } from './runCommand';

const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string()),
});

const HERMES_COMPILER_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

async function readBundledModules(sourceMapPath: string): Promise<BundledModule[]> {
  const sourceMap = sourceMapSchema.parse(JSON.parse(await readFile(sourceMapPath, 'utf8')));
  return sourceMap.sources.map((sourcePath, index) => ({
    path: path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, sourcePath)),
    content: sourceMap.sourcesContent[index] ?? '',
  }));
}

void runSupervised(async ({ signal }) => {
  const platform = z.enum(['android', 'ios']).parse(process.argv[2]);
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  // As in the native builds, Metro does not minify: the Hermes compiler optimises the code.
  const bundleArguments = [
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ];
  if (!(await runCommand('react-native', bundleArguments, signal))) {
    throw new Error(`Metro could not bundle the app for ${platform}.`);
  }

  const leaks = findBundleLeaks(await readBundledModules(sourceMapPath));
  if (leaks.length > 0) {
    throw new Error(`The ${platform} bundle must not be released:\n${leaks.join('\n')}`);
  }

  const compilerArguments = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  if (!(await runCommand(HERMES_COMPILER_PATH, compilerArguments, signal))) {
    throw new Error(`Hermes could not compile ${bundlePath}.`);
  }
  const unsetNames = appVariableNames.filter((name) => !process.env[name]);
  if (unsetNames.length > 0) {
    console.warn(
      `This bundle will refuse to start, because these were not set: ${unsetNames.join(', ')}`,
    );
  }
  const { size } = await stat(bytecodePath);
  console.log(
    `Built ${path.relative(PROJECT_DIRECTORY, bytecodePath)} (${(size / 1e6).toFixed(1)} MB).`,
  );
});
