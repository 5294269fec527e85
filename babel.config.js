const appVariableNames = require('./appVariableNames.json');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The production configuration that index.js reads. No other variable reaches a bundle.
    ['transform-inline-environment-variables', { include: appVariableNames }],
  ],
};
