const { readdirSync } = require('node:fs');
const path = require('node:path');

const doublesFolder = path.join(
  path.dirname(require.resolve('./package.json')),
  'tests/doubles',
);

// tests/doubles/<package>.ts stands in for the package of that name.
const doubles = Object.fromEntries(
  readdirSync(doublesFolder, { recursive: true })
    .map((file) => /^((?:@[^/]+\/)?[^/]+)\.tsx?$/.exec(file))
    .filter(Boolean)
    .map(([file, name]) => [`^${name}$`, path.join(doublesFolder, file)]),
);

// Metro takes these builds where Node would take others.
const asOnPhones = {
  '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  '^buffer$': '<rootDir>/node_modules/buffer/index.js',
  '^jszip$': '<rootDir>/node_modules/jszip/dist/jszip.min.js',
};

const shippedAsModules =
  'p-limit|p-timeout|yocto-queue|@likashefqet|@gorhom|@shopify';

// As in Metro, the React Compiler takes the app's own source and no package's.
const withReactCompiler = (transform) => {
  const [, options] = Object.values(transform).find(
    ([tool]) => tool === 'babel-jest',
  );
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    '^(?!.*/node_modules/).*/src/.*\\.tsx?$': [
      'babel-jest',
      { ...options, caller },
    ],
    ...transform,
  };
};

const project = (platform) => {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [packages, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/{device,screens}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...doubles, ...asOnPhones, ...preset.moduleNameMapper },
    transform: withReactCompiler(preset.transform),
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${shippedAsModules}|`),
      ...neverTransformed,
    ],
    // A global is slow to reach in the sandbox, which pixel loops feel.
    sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'Uint8Array'],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.ts'],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: '100%',
  testSequencer: '<rootDir>/tests/phone/sequencer.js',
  // The first test to render the app also waits for Babel to transform it.
  testTimeout: 300_000,
};
