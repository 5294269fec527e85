import { defineConfig } from 'vite';
import { createWebBuildConfig } from './build/createWebBuildConfig';
import { parseWebConfiguration } from './build/parseWebConfiguration';

export default defineConfig(createWebBuildConfig(parseWebConfiguration(process.env)));
