const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');
const { presets } = require('./babel.config');

// Published as ES modules or untranspiled source, which Jest cannot load as they are.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'p-limit',
  'yocto-queue',
];
const SCRIPTS = '\\.[jt]sx?$';
const OWN_SCRIPTS = '^(?!.*/(node_modules|__tests__)/).*\\.jsx?$';

// Named here because core/ lies outside app/, where Babel would look for its configuration.
const BABEL = { configFile: false, presets, plugins: ['@babel/plugin-transform-dynamic-import'] };

function project({ watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform[SCRIPTS];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
    resolver: require.resolve('react-native-worklets/jest/resolver.js'),
    transform: {
      // As in a build, the React Compiler takes the app's own code.
      [OWN_SCRIPTS]: [transformer, { ...BABEL, caller: { ...options.caller, supportsReactCompiler: true } }],
      ...preset.transform,
      [SCRIPTS]: [transformer, { ...options, ...BABEL }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/__tests__/support/nativeModules.js'],
  };
}

module.exports = { projects: [getIOSPreset(), getAndroidPreset()].map(project), testTimeout: 120_000 };
