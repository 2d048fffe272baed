// Workers inherit the variable. A zone with an offset and daylight saving exposes code that assumes UTC.
process.env.TZ = 'Europe/Berlin';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    // React Compiler runs as it does in the release bundle.
    transform: { [SCRIPT_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // The CommonJS builds of these packages fail under the worklets Babel plugin; Metro reads `src` too.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  };
}

// With a cold cache, the first test of a run also waits for Babel to transform React Native.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 240_000 };
