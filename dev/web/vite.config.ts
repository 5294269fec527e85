import { defineConfig, type Plugin } from 'vite';
import { createWebBuildConfig } from '../../web/build/createWebBuildConfig';
import { FIREBASE_OPTIONS, getStackAddresses, LOOPBACK_HOST } from '../stack/addresses';

const addresses = getStackAddresses(
  process.env.CUELIGHT_HOST ?? LOOPBACK_HOST,
  Number(process.env.CUELIGHT_PORT_OFFSET ?? 0),
);

/** Starts each page from `dev/web/<page>.ts` instead of `web/src/<page>/main.ts`. */
function developmentEntriesPlugin(): Plugin {
  return {
    name: 'cuelight:development-entries',
    transformIndexHtml: {
      order: 'pre',
      handler: (html) => html.replace(/"\/src\/([\w-]+)\/main\.ts"/, '"../dev/web/$1.ts"'),
    },
  };
}

const config = createWebBuildConfig({
  firebaseOptions: FIREBASE_OPTIONS,
  mediaUrl: addresses.mediaUrl,
  operator: { name: 'Cuelight (local stack)', email: 'hello@cuelight.test' },
});

export default defineConfig({
  ...config,
  cacheDir: process.env.CUELIGHT_VITE_CACHE_DIRECTORY,
  plugins: [config.plugins, developmentEntriesPlugin()],
  define: { ...config.define, STACK_ADDRESSES: JSON.stringify(addresses) },
});
