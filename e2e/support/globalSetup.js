import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import express from 'express';
import { createFakeKakao } from '../../dev/kakao/app';
import { POETRY_RUN, ROOT_DIRECTORY } from '../../dev/scripts/commands';
import { exportWebApp } from './webExport';

async function serveApp(app, cleanups) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  cleanups.push(() => server.close().closeAllConnections());
  return server.address().port;
}

async function startPreview(cleanups) {
  const directory = await exportWebApp();
  const app = express()
    .use(express.static(directory))
    .use((request, response) => response.sendFile('index.html', { root: directory }));
  return `http://127.0.0.1:${await serveApp(app, cleanups)}`;
}

/** Starts a fake Kakao and server/dev/scenarios/__main__.py, which stops when its stdin closes. */
async function startBackend(logPath, cleanups) {
  const kakaoPort = await serveApp(createFakeKakao(), cleanups);
  const logDescriptor = openSync(logPath, 'w');
  const [program, ...args] = [...POETRY_RUN, 'python', '-m', 'dev.scenarios'];
  const child = spawn(program, args, {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'dev.scenarios.settings',
      FAKE_KAKAO_PORT: kakaoPort,
    },
    stdio: ['pipe', 'pipe', logDescriptor],
    // In its own process group, Ctrl-C cannot interrupt its clean-up.
    detached: true,
  });
  closeSync(logDescriptor);
  const exited = once(child, 'exit');
  cleanups.push(() => child.stdin.end() && exited);

  for await (const line of createInterface({ input: child.stdout })) {
    if (line.startsWith('http://')) return { apiUrl: line, logPath };
  }
  throw new Error(`The server did not start:\n${readFileSync(logPath, 'utf8')}`);
}

/** Starts one preview, and one backend for each worker, and publishes them in E2E_STACKS. */
export default async function startStacks({ workers: workerCount }) {
  const logDirectory = path.join(ROOT_DIRECTORY, 'artifacts/logs');
  mkdirSync(logDirectory, { recursive: true });
  const cleanups = [];
  const stopStacks = () => Promise.allSettled(cleanups.map((cleanup) => cleanup()));

  const results = await Promise.allSettled([
    startPreview(cleanups),
    ...Array.from({ length: workerCount }, (_, index) =>
      startBackend(path.join(logDirectory, `server-${index}.log`), cleanups),
    ),
  ]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    await stopStacks();
    throw failure.reason;
  }

  const [appUrl, ...backends] = results.map(({ value }) => value);
  process.env.E2E_STACKS = JSON.stringify(backends.map((backend) => ({ ...backend, appUrl })));
  return stopStacks;
}
