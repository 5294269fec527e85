import { execFileSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { createTestDirectory } from '../../../test/support/conversionRuns';
import { writeFontConfiguration } from './fontSubstitutions';

// On other systems the original fonts may be installed, and then they win.
describe.runIf(process.platform === 'linux')('writeFontConfiguration', () => {
  it.each([
    ['HelveticaNeue\\-Medium', 'Liberation Sans'],
    ['Calibri Light', 'Carlito'],
    ['GillSans', 'Carlito'],
    ['Cambria', 'Caladea'],
    ['Menlo\\-Regular', 'DejaVu Sans Mono'],
    ['DejaVu Sans', 'DejaVu Sans'],
  ])('resolves %s to %s', async (requested, expected) => {
    const FONTCONFIG_FILE = await writeFontConfiguration(await createTestDirectory());

    const family = execFileSync('fc-match', ['--format=%{family[0]}', requested], {
      env: { ...process.env, FONTCONFIG_FILE },
      encoding: 'utf8',
    });

    expect(family).toBe(expected);
  });
});
