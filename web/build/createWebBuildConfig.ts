import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { UserConfig } from 'vite';
import type { WebConfiguration } from '../src/shared/WebEnvironment';
import { designTokensPlugin } from './designTokensPlugin';

const webDirectory = fileURLToPath(new URL('..', import.meta.url));

// Vite's default starts at Safari 16.4, but an iPhone 6s, 7 or first SE stays on iOS 15.
// The target lowers syntax only, so the source must not call a newer API without a fallback.
const BROWSER_TARGETS = ['chrome108', 'edge108', 'firefox115', 'safari15.4', 'ios15.4'];

function listPagePaths(): string[] {
  return readdirSync(webDirectory)
    .filter((fileName) => fileName.endsWith('.html'))
    .map((fileName) => path.join(webDirectory, fileName));
}

export function createWebBuildConfig(configuration: WebConfiguration): UserConfig {
  return {
    root: webDirectory,
    appType: 'mpa',
    plugins: [designTokensPlugin()],
    oxc: { jsx: { runtime: 'automatic', importSource: 'preact' } },
    define: { WEB_CONFIGURATION: JSON.stringify(configuration) },
    build: {
      target: BROWSER_TARGETS,
      emptyOutDir: true,
      // The content security policy allows no data: URLs.
      assetsInlineLimit: 0,
      modulePreload: { polyfill: false },
      // The Firebase SDK is one chunk of about 600 kB, loaded after the first paint.
      chunkSizeWarningLimit: 700,
      rolldownOptions: { input: listPagePaths() },
    },
  };
}
