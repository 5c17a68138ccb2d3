// Exports the iOS and Android release bundles and fails when one holds a development file.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY, runOrExit } = require('./commands');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/release');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_PATH = /^\/?(server\/)?(dev|test|e2e)\//;

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** The source map names every module of a bundle, and the asset map every image and font. */
function listBundledPaths(platform) {
  const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
  const assetPaths = Object.values(readOutputJson('assetmap.json')).flatMap(({ files }) => files);
  return [...readOutputJson(`${bundle}.map`).sources, ...assetPaths].map((filePath) =>
    filePath.replace(ROOT_DIRECTORY, ''),
  );
}

runOrExit([
  ...['expo', 'export', '--output-dir', OUTPUT_DIRECTORY, '--source-maps', '--dump-assetmap'],
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  // The Hermes compiler has no Linux build for Arm; the check reads only the maps.
  '--no-bytecode',
]);

for (const platform of PLATFORMS) {
  const bundledPaths = listBundledPaths(platform);
  if (!bundledPaths.includes('/App.js')) {
    throw new Error(`The ${platform} source map lacks /App.js, so its path format is unknown.`);
  }
  const developmentPaths = bundledPaths.filter((filePath) => DEVELOPMENT_PATH.test(filePath));
  console.log(
    `${platform}: ${bundledPaths.length} files, ${developmentPaths.length} from development`,
  );
  if (developmentPaths.length > 0) {
    console.error(developmentPaths.join('\n'));
    process.exitCode = 1;
  }
}
