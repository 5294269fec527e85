const resolveAsReactNative = require('@react-native/jest-preset/jest/resolver');

// Firestore's React Native build needs XMLHttpRequest, which Node lacks; its Node build uses gRPC.
const NODE_PACKAGE_PATTERN = /^(@?firebase\/firestore|@grpc\/)/;

// The Admin SDK and its dependencies are server code, which the test factories call.
const SERVER_DIRECTORY_PATTERN =
  /node_modules\/(firebase-admin|jwks-rsa|gaxios|gtoken|google-|@google-cloud|@grpc)/;

module.exports = function resolveModule(request, options) {
  const isNodeModule =
    NODE_PACKAGE_PATTERN.test(request) || SERVER_DIRECTORY_PATTERN.test(options.basedir);
  return resolveAsReactNative(
    request,
    isNodeModule ? { ...options, conditions: ['node', 'require', 'default'] } : options,
  );
};
