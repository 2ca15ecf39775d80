// Packages that ship ES modules or JSX, matched by prefix.
const UNTRANSPILED_PACKAGES = [
  ...['react-native', '@react-native', 'expo', '@expo', 'standard-navigation', 'nativewind', '@gorhom', '@likashefqet'],
  ...[
    'supercluster',
    'kdbush',
    'geokdbush',
    'flatbush',
    'flatqueue',
    'tinyqueue',
    'cheap-ruler',
    'p-timeout',
    'p-limit',
    'yocto-queue',
  ],
];

const baseProject = {
  clearMocks: true,
  testEnvironment: '<rootDir>/tests/support/jest/environment.cjs',
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

function createPhoneProject(platform, directories) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js?(x)`),
    resolver: '<rootDir>/tests/support/jest/resolver.cjs',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/jest/emptyStylesheet.js',
      // Metro bundles these packages from source. Their CommonJS builds break the worklets in them.
      '^(@gorhom/bottom-sheet|@likashefqet/react-native-image-zoom)$': '<rootDir>/node_modules/$1/src/index.ts',
    },
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFiles: ['<rootDir>/tests/support/jest/matchHermes.js'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/jest/seedProperties.js',
      '<rootDir>/tests/support/jest/setUpPhone.js',
    ],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
  };
}

const nodeProject = {
  ...baseProject,
  displayName: 'node',
  // A global lookup in the sandbox is slow, and the geometry tests make millions of them.
  sandboxInjectedGlobals: ['Math'],
  roots: ['functions', 'rules', 'utils', 'scripts', 'dev', 'locales'].map(
    (directory) => `<rootDir>/tests/${directory}`,
  ),
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/seedProperties.js'],
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] }],
  },
};

export default {
  testTimeout: 300_000,
  // Each screen test file leaves its modules in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    nodeProject,
    createPhoneProject('android', ['acceptance', 'app', 'components', 'hooks', 'context', 'services']),
    createPhoneProject('ios', ['acceptance']),
  ],
};
