import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  assertEmulatorPrerequisites,
  findChromium,
  listMissingOptionalPrograms,
} from './prerequisites';

async function stubProgramsOnPath(programNames: string[]): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'cuelight-path-'));
  for (const name of programNames) {
    await writeFile(path.join(directory, name), '#!/bin/sh\n', { mode: 0o755 });
  }
  vi.stubEnv('PATH', directory);
  vi.stubEnv('CHROMIUM_PATH', undefined);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await rm(directory, { recursive: true });
  });
}

describe('assertEmulatorPrerequisites', () => {
  it('names Java when it is missing', async () => {
    await stubProgramsOnPath(['firebase']);
    expect(assertEmulatorPrerequisites).toThrow(/^Java is missing/);
  });

  it('names the Firebase CLI when it is missing', async () => {
    await stubProgramsOnPath(['java']);
    expect(assertEmulatorPrerequisites).toThrow(/^The Firebase CLI is missing/);
  });

  it('needs neither LibreOffice nor ffmpeg', async () => {
    await stubProgramsOnPath(['java', 'firebase']);
    expect(assertEmulatorPrerequisites).not.toThrow();
  });
});

describe('listMissingOptionalPrograms', () => {
  it('says what does not work without the missing program', async () => {
    await stubProgramsOnPath(['ffmpeg']);
    expect(listMissingOptionalPrograms()).toEqual([
      'LibreOffice is missing: PPTX and KEY files will not convert.',
    ]);
  });
});

describe('findChromium', () => {
  it('prefers the headless shell', async () => {
    await stubProgramsOnPath(['chromium', 'chromium-headless-shell']);
    expect(path.basename(findChromium())).toBe('chromium-headless-shell');
  });

  it('falls back to the full browser', async () => {
    await stubProgramsOnPath(['chromium']);
    expect(path.basename(findChromium())).toBe('chromium');
  });
});
