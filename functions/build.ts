import { execFile } from 'node:child_process';
import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { getBuildOptions, PACKAGE_ENTRY_POINTS, writePackageManifest } from './bundling';

/** npm prunes the workspace's lockfile to this package, so production gets the tested versions. */
async function writeLockfile(outputDirectory: string): Promise<void> {
  const lockfileName = 'package-lock.json';
  await copyFile(
    path.join(__dirname, '..', lockfileName),
    path.join(outputDirectory, lockfileName),
  );
  const flags = ['--package-lock-only', '--omit-lockfile-registry-resolved', '--no-audit'];
  await promisify(execFile)('npm', ['install', '--prefix', outputDirectory, ...flags]);
}

async function buildPackage(packageName: string, entryPoints: { index: string }): Promise<void> {
  const outputDirectory = path.join(__dirname, 'dist', packageName);
  await rm(outputDirectory, { recursive: true, force: true });
  await writePackageManifest(outputDirectory);
  await writeLockfile(outputDirectory);
  await build(getBuildOptions(entryPoints, outputDirectory));
  console.log(`Built ${path.relative(process.cwd(), outputDirectory)}`);
}

for (const [packageName, entryPoints] of Object.entries(PACKAGE_ENTRY_POINTS)) {
  void buildPackage(packageName, entryPoints);
}
