import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from '../support';
import { captureVariants } from './capture';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const CAPTURE_TIMEOUT_MS = 60_000;

function declareScene(feature, sceneName, runScene) {
  test(`${feature}/${sceneName}`, async ({
    stack,
    runScenario,
    createMember,
    createApiClient,
    openApp,
  }) => {
    const violationsByCapture = [];
    await runScene({
      stack,
      runScenario,
      createMember,
      createApiClient,
      openApp: (options) => openApp({ reducedMotion: 'reduce', ...options }),
      capture: async (page, suffix) => {
        test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
        const name = suffix ? `${sceneName}-${suffix}` : sceneName;
        violationsByCapture.push(await captureVariants(page, { feature, name }));
      },
    });

    if (violationsByCapture.length === 0) throw new Error('The scene never called capture(page).');
    const violations = violationsByCapture.flat();
    if (violations.length > 0) throw new Error(`Audit violations:\n${violations.join('\n')}`);
  });
}

for (const fileName of readdirSync(SCENES_DIRECTORY).filter((name) => name.endsWith('.js'))) {
  const scenes = require(path.join(SCENES_DIRECTORY, fileName)).default;
  for (const [sceneName, runScene] of Object.entries(scenes)) {
    declareScene(path.parse(fileName).name, sceneName, runScene);
  }
}
