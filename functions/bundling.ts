import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { dependencies } from './package.json';

/** `convertDeck` starts this entry as a child process, so it must lie beside the chunks. */
export const CONVERSION_ENTRY_POINTS = {
  conversionProcess: path.join(__dirname, 'src/conversion/conversionProcess.ts'),
};

export const PACKAGE_ENTRY_POINTS = {
  // `firebase deploy` uploads this one.
  firebase: { index: path.join(__dirname, 'src/index.ts') },
  // These functions need LibreOffice and ffmpeg, so they are deployed as a container.
  media: { index: path.join(__dirname, 'src/mediaContainer.ts'), ...CONVERSION_ENTRY_POINTS },
};

/** Bundles `entryPoints` with domain/ inlined. The npm dependencies are installed beside them. */
export function getBuildOptions(
  entryPoints: { index: string },
  outputDirectory: string,
): BuildOptions {
  return {
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    // Each dynamic import becomes a chunk, so a cold start loads no heavy module that it skips.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: Object.keys(dependencies),
    sourcemap: true,
    logLevel: 'silent',
  };
}

/** Makes `outputDirectory` a package that Firebase and the Functions Framework can load. */
export async function writePackageManifest(outputDirectory: string): Promise<void> {
  const manifest = {
    name: 'cuelight-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    dependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
