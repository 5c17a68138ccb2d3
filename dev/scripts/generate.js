// Writes the OpenAPI file and the app's API types. With --check, fails when either is stale.
const { mkdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { POETRY_RUN, ROOT_DIRECTORY, runOrExit } = require('./commands');

const SCHEMA_PATH = path.join(ROOT_DIRECTORY, 'server/openapi.yaml');
const TYPES_COMMAND = [
  ...['openapi-typescript', 'server/openapi.yaml', '-o', 'src/api/schema.d.ts'],
  ...['--root-types', '--root-types-no-schema-prefix'],
];

function writeSchema(outputPath) {
  const options = ['--settings', 'dev.settings', '--file', outputPath];
  runOrExit([...POETRY_RUN, 'python', 'manage.py', 'spectacular', ...options]);
}

function checkGeneratedFiles() {
  const expectedPath = path.join(ROOT_DIRECTORY, 'artifacts/openapi.yaml');
  mkdirSync(path.dirname(expectedPath), { recursive: true });
  writeSchema(expectedPath);
  if (!readFileSync(expectedPath).equals(readFileSync(SCHEMA_PATH))) {
    console.error('server/openapi.yaml is stale. Run `npm run generate`.');
    process.exit(1);
  }
  runOrExit([...TYPES_COMMAND, '--check']);
}

if (process.argv.includes('--check')) {
  checkGeneratedFiles();
} else {
  writeSchema(SCHEMA_PATH);
  runOrExit(TYPES_COMMAND);
}
