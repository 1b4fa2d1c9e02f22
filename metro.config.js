const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = path.dirname(require.resolve('./package.json'));
const isDev = process.env.EXPO_PUBLIC_APP_VARIANT === 'development';

const escaped = (text) => text.replace(/[^\w/]/g, '\\$&');
const everythingAt = (place) =>
  new RegExp(`^${escaped(path.join(root, place))}($|[\\\\/])`);

const generated = ['dist', 'build', 'test-results'];
// A hidden route does not exist, and any import of the rest fails the build.
const devOnly = ['src/app/device-check.tsx', 'src/components/DeviceCheck'];

const config = getDefaultConfig(root);

// The variant is inlined into modules, but is no part of Metro's own cache key.
config.cacheVersion = isDev ? 'development' : 'release';
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...[...generated, ...(isDev ? [] : devOnly)].map(everythingAt),
];

module.exports = config;
