const { getDefaultConfig } = require('expo/metro-config');

const escapedRoot = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
// The app imports server/data; the rest of server/ and generated output stay unwatched.
const UNWATCHED_PATHS = new RegExp(
  `^${escapedRoot}[\\\\/](artifacts|dist|server[\\\\/](?!data\\b)[^\\\\/]+)([\\\\/]|$)`,
);

/** Returns the Metro config of the release root or of the dev/ root. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, UNWATCHED_PATHS].flat();
  return config;
}

module.exports = { createMetroConfig };
