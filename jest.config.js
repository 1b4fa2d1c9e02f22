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
  '^buffer$': '<rootDir>/node_modules/buffer/index.js',
  '^jszip$': '<rootDir>/node_modules/jszip/dist/jszip.min.js',
};

const shippedAsModules =
  'p-limit|p-timeout|yocto-queue|@likashefqet|@gorhom|@shopify';

const project = (platform) => {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [packages, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/{device,screens}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...doubles, ...asOnPhones, ...preset.moduleNameMapper },
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${shippedAsModules}|`),
      ...neverTransformed,
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.ts'],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  // The first test to render the app also waits for Babel to transform it.
  testTimeout: 300_000,
};
