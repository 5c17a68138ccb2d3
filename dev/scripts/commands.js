const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Prefix of every Python command. Poetry runs it inside server/. */
const POETRY_RUN = ['poetry', '-C', 'server', 'run'];

/** Runs a command to its end in the repository root, and returns its exit status. */
function runCommand([program, ...args], env = {}) {
  const { error, status } = spawnSync(program, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error)
    console.error(`Cannot run ${program} (${error.code}). See the prerequisites in README.md.`);
  return status ?? 1;
}

function runOrExit(command, env) {
  const status = runCommand(command, env);
  if (status !== 0) process.exit(status);
}

module.exports = { POETRY_RUN, ROOT_DIRECTORY, runCommand, runOrExit };
