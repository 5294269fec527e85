import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.*` files. The app itself has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => {
  const reactNativeGlobals = { global: 'globalThis', __DEV__: String(command === 'serve') };
  return {
    root: import.meta.dirname,
    cacheDir: process.env.CUELIGHT_VITE_CACHE_DIRECTORY,
    plugins: [react()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    define: { ...reactNativeGlobals, PORT_OFFSET: process.env.CUELIGHT_PORT_OFFSET ?? '0' },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define: reactNativeGlobals },
      },
    },
    build: {
      emptyOutDir: true,
      // Only tests load this build, and their failures are easier to read with real names.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
});
