const { once } = require('node:events');
const { mkdirSync } = require('node:fs');
const { createServer } = require('node:net');
const path = require('node:path');
const { concurrently } = require('concurrently');
const moderator = require('../../server/dev/moderator.json');
const logins = require('../kakao/logins.json');
const { POETRY_RUN, ROOT_DIRECTORY, runCommand, runOrExit } = require('./commands');

const host = process.env.DEV_HOST ?? '0.0.0.0';
const ports = {
  API_PORT: process.env.API_PORT ?? '8000',
  FAKE_KAKAO_PORT: process.env.FAKE_KAKAO_PORT ?? '8001',
  EXPO_PORT: process.env.EXPO_PORT ?? '8081',
};
const MANAGE = [...POETRY_RUN, 'python', 'manage.py'];

async function checkPorts() {
  for (const [variable, port] of Object.entries(ports)) {
    try {
      const server = createServer().listen(Number(port), host);
      await once(server, 'listening');
      await once(server.close(), 'close');
    } catch (error) {
      console.error(
        `Cannot listen on ${host}:${port} (${error.code}). Free it or set ${variable}.`,
      );
      process.exit(1);
    }
  }
}

function prepareServer() {
  mkdirSync(path.join(ROOT_DIRECTORY, 'server/var'), { recursive: true });
  runOrExit([...POETRY_RUN, 'python', '-m', 'dev.backing_services']);
  console.log('Migrating and seeding the development database...');
  runOrExit([...MANAGE, 'migrate', '--verbosity=0']);
  runOrExit([...MANAGE, 'seed']);
  if (
    process.env.SPEECH_MODEL_URL !== '' &&
    runCommand([...MANAGE, 'download_speech_model']) !== 0
  ) {
    console.log('Continuing without the speech model.');
  }
  runOrExit([...MANAGE, 'describe_transcriber']);
}

function printSummary() {
  const loginLines = logins.map(
    (login) => `  ${login.kakaoId}  ${login.description} (${login.name})`,
  );
  console.log(`
Preview in a browser  http://localhost:${ports.EXPO_PORT}
API                   http://localhost:${ports.API_PORT}
Moderator console     http://localhost:${ports.API_PORT}/console/
  Log in as ${moderator.username} / ${moderator.password}; "npm run dev:code" prints the code.

Test logins, listed on the page behind "Start with KakaoTalk":
${loginLines.join('\n')}

Expo prints the QR code for a phone below. Ctrl-C stops everything.
`);
}

function listServices() {
  const poetryRun = POETRY_RUN.join(' ');
  const celery = `${poetryRun} celery --app=config.celery --quiet`;
  const reloadOptions = '--reload --reload-dir=config --reload-dir=doran --reload-dir=dev';
  return [
    {
      name: 'api',
      command: `${poetryRun} uvicorn config.asgi:application --host=${host} --port=${ports.API_PORT} --log-level=warning ${reloadOptions}`,
    },
    ...['default', 'speech'].map((queue) => ({
      name: `worker:${queue}`,
      command: `${celery} worker --queues=${queue} --hostname=${queue}@%h --pool=solo`,
    })),
    { name: 'beat', command: `${celery} beat --schedule=var/celerybeat-schedule` },
    { name: 'kakao', command: `node dev/kakao/server.js ${host} ${ports.FAKE_KAKAO_PORT}` },
    // Expo needs the terminal itself for its QR code and keyboard shortcuts.
    {
      name: 'expo',
      command: `expo start dev --port ${ports.EXPO_PORT} ${process.argv.slice(2).join(' ')}`,
      raw: true,
    },
  ];
}

async function startDevelopment() {
  Object.assign(process.env, ports, {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    EXPO_PUBLIC_API_PORT: ports.API_PORT,
    PYTHONUNBUFFERED: '1',
  });
  await checkPorts();
  prepareServer();
  printSummary();
  await concurrently(listServices(), {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
    successCondition: 'first',
  }).result.catch(() => process.exit(1));
}

startDevelopment();
