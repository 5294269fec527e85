import { defineConfig } from 'vite';
import { associationFilesPlugin } from './build/associationFilesPlugin';
import { createWebBuildConfig } from './build/createWebBuildConfig';
import { parseWebConfiguration } from './build/parseWebConfiguration';

const config = createWebBuildConfig(parseWebConfiguration(process.env));

export default defineConfig({
  ...config,
  plugins: [config.plugins, associationFilesPlugin(process.env)],
});
