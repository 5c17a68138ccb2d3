const { parseArgs } = require('node:util');
const { runOrExit } = require('./commands');

const { values, positionals: patterns } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: 'boolean' }, workers: { type: 'string' } },
});

runOrExit(
  [
    ...['playwright', 'test', '--config=e2e/screenshots/playwright.config.js'],
    ...(patterns.length > 0 ? [`--grep=${patterns.join('|')}`] : []),
    ...(values.workers ? [`--workers=${values.workers}`] : []),
  ],
  { SCREENSHOT_MATRIX: values.quick ? 'quick' : 'full' },
);
