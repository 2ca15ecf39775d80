const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

// `@firebase/auth` keeps its React Native build, the only one with `getReactNativePersistence`.
const NODE_PACKAGES = /^(firebase\/|@firebase\/(?!auth$)|@grpc\/)/;

/** Resolves the Firebase SDK to its Node build, which can reach the emulators from Jest, and the rest as a phone does. */
module.exports = function resolveModule(request, options) {
  if (NODE_PACKAGES.test(request)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] });
  }
  return resolveWorkletsModule(request, {
    ...options,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNativeModule(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
};
