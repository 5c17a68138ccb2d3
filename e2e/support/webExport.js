import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '../../dev/scripts/commands';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/web');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'sources.sha256');
const SOURCE_FILES = [
  'App.js',
  'app.config.js',
  'babel.config.js',
  'metro.shared.js',
  'package-lock.json',
];
const SOURCE_DIRECTORIES = ['assets', 'dev', 'server/data', 'src'];
const UNBUNDLED_PATH = /^dev\/(\.expo|kakao|node_modules|scripts)\/|\.d\.ts$/;

function hashSources() {
  const nestedFiles = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(ROOT_DIRECTORY, path.join(entry.parentPath, entry.name))),
  );
  const hash = createHash('sha256');
  for (const file of [...SOURCE_FILES, ...nestedFiles].sort()) {
    if (!UNBUNDLED_PATH.test(file))
      hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

/** Returns the directory of the static preview, exporting it only when a source file changed. */
export async function exportWebApp() {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash)
    return OUTPUT_DIRECTORY;

  console.log('Exporting the web preview...');
  rmSync(HASH_PATH, { force: true });
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  writeFileSync(HASH_PATH, sourceHash);
  return OUTPUT_DIRECTORY;
}
