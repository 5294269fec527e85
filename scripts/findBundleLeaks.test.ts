import { describe, expect, it } from 'vitest';
import { findBundleLeaks } from './findBundleLeaks';

describe('findBundleLeaks', () => {
  it.each(['index.js', 'App.tsx', 'src/hooks/useDecks.ts', 'domain/plans.ts'])(
    'accepts %s',
    (path) => {
      expect(findBundleLeaks([{ path, content: 'export {};' }])).toEqual([]);
    },
  );

  it.each([
    'dev/FakeBilling.ts',
    'test/support/decks.ts',
    'functions/src/api.ts',
    'src/App.test.tsx',
  ])('reports %s', (path) => {
    expect(findBundleLeaks([{ path, content: 'export {};' }])).toEqual([
      `${path} is not part of the phone app`,
    ]);
  });

  it.each([
    ['a loopback address', "const url = 'http://127.0.0.1:9402';"],
    ['an emulator connection', 'connectAuthEmulator(auth, url);'],
    ['the demo project id', "const projectId = 'demo-cuelight';"],
    ['a private key', "const key = '-----BEGIN EC PRIVATE KEY-----';"],
  ])('reports %s in the source of the app', (description, content) => {
    expect(findBundleLeaks([{ path: 'src/example.ts', content }])).toEqual([
      `src/example.ts contains ${description}`,
    ]);
  });

  it('accepts the emulator functions that the Firebase SDK defines', () => {
    const module = {
      path: 'node_modules/@firebase/auth/index.js',
      content: 'function connectAuthEmulator() {}',
    };
    expect(findBundleLeaks([module])).toEqual([]);
  });
});
