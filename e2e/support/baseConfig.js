import path from 'node:path';
import which from 'which';

/** Chromium plays microphoneFile, a WAV file, into every recording. */
export function buildLaunchOptions(microphoneFile) {
  return {
    executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphoneFile}`,
    ],
  };
}

export const LAUNCH_OPTIONS = buildLaunchOptions(
  path.join(__dirname, '../fixtures/introduction-en.wav'),
);

export const BASE_CONFIG = {
  globalSetup: path.join(__dirname, 'globalSetup.js'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker drives a browser and a server of its own.
  workers: process.env.CI ? '50%' : '25%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};
