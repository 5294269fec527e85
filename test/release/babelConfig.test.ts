import { transformSync } from '@babel/core';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { PROJECT_DIRECTORY } from '../../dev/stack/localStack';

afterEach(() => vi.unstubAllEnvs());

function compileVariableRead(name: string) {
  vi.stubEnv(name, 'value-at-build-time');
  const options = { cwd: PROJECT_DIRECTORY, filename: 'example.js' };
  return transformSync(`use(process.env.${name});`, options)?.code;
}

describe('the phone bundle’s Babel configuration', () => {
  it('inlines a variable of appVariableNames.json', () => {
    expect(compileVariableRead('CUELIGHT_WEB_HOST')).toContain('value-at-build-time');
  });

  it('inlines no other variable', () => {
    expect(compileVariableRead('MEDIA_SECRET')).not.toContain('value-at-build-time');
  });
});
