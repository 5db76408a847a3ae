const { availableParallelism } = require('node:os');
const path = require('node:path');
const unusedModules = require('./unused-modules');

const standIn = (name) => `<rootDir>/testing/native/${name}`;
const inPackage = (name, file) => path.join(path.dirname(require.resolve(name)), file);

/** The same tests run once with each phone's preset, so that `.ios` and `.android` files resolve as they would there. */
function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const sources = '\\.[jt]sx?$';
  const [babelJest, babelOptions] = preset.transform[sources];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/app.config.test.ts'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transform: {
      ...preset.transform,
      [sources]: [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '\\.css$': standIn('empty.ts'),
      ...Object.fromEntries(unusedModules.map(({ source }) => [source, standIn('empty.ts')])),
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': inPackage('lucide-react-native', 'icons/$1.js'),
      '^@react-native-async-storage/async-storage$': standIn('async-storage.ts'),
      '^@react-native-community/netinfo$': standIn('netinfo.ts'),
      '^@gorhom/bottom-sheet$': standIn('bottom-sheet.tsx'),
      '^expo-(secure-store|location|task-manager|notifications|audio|keep-awake|crypto)$': standIn('$1.ts'),
      '^react-native-maps$': standIn('maps.tsx'),
      '^@/(.*)$': '<rootDir>/$1',
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

const nativeProjects = {
  displayName: 'config',
  testMatch: ['<rootDir>/app.config.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

module.exports = {
  projects: [project('android'), project('ios'), nativeProjects],
  testTimeout: 240_000,
  // The default would leave one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
