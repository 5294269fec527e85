const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');
const esbuild = require('esbuild');

const LOADER_BY_EXTENSION = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

const transformerVersion = esbuild.version + readFileSync(module.filename, 'utf8');

/** Compiles TypeScript, JSX and ES modules to CommonJS, far faster than Babel on a cold cache. */
module.exports = {
  getCacheKey(source, path) {
    return createHash('sha1').update(transformerVersion).update(path).update(source).digest('hex');
  },

  process(source, path) {
    const { code, map } = esbuild.transformSync(source, {
      loader: LOADER_BY_EXTENSION[extname(path)],
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      // Jest's CommonJS runtime cannot evaluate import().
      supported: { 'dynamic-import': false },
      sourcefile: path,
      sourcemap: true,
      sourcesContent: false,
    });
    return { code, map };
  },
};
