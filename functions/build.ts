import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { CONVERSION_ENTRY_POINTS, getBuildOptions, writePackageManifest } from './bundling';

async function buildPackage(packageName: string, entryPoints: { index: string }): Promise<void> {
  const outputDirectory = path.join(__dirname, 'dist', packageName);
  await rm(outputDirectory, { recursive: true, force: true });
  await writePackageManifest(outputDirectory);
  await build(getBuildOptions(entryPoints, outputDirectory));
  console.log(`Built ${path.relative(process.cwd(), outputDirectory)}`);
}

// `firebase deploy` uploads this one.
void buildPackage('firebase', { index: path.join(__dirname, 'src/index.ts') });

// These functions need LibreOffice and ffmpeg, so they are deployed as a container.
void buildPackage('media', {
  index: path.join(__dirname, 'src/mediaFunctions.ts'),
  ...CONVERSION_ENTRY_POINTS,
});
