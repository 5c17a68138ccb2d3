import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

const INTRODUCTION_PATH = path.join(__dirname, '../fixtures/introduction-en.wav');
// Past the header of any WAV file, and within the fixture's leading silence.
const HEADER_BYTE_COUNT = 256;

/** Returns the path of a WAV file of silence, for the `microphoneFile` of `openApp`. */
export function createSilenceFile() {
  const filePath = test.info().outputPath('silence.wav');
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, readFileSync(INTRODUCTION_PATH).fill(0, HEADER_BYTE_COUNT));
  return filePath;
}

/** Presses Record and, for a member's first recording, gives the consent. */
export async function startRecording(page, { isFirst = true } = {}) {
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  if (isFirst) await page.getByRole('button', { name: 'Agree and record' }).click();
  await page.getByRole('button', { name: 'Stop' }).waitFor();
}

/** Waits until the timer has reached `seconds`. */
export async function waitForTimer(page, seconds) {
  async function readSeconds() {
    const [minutes, remainder] = (await page.getByRole('timer').innerText()).split(':');
    return Number(minutes) * 60 + Number(remainder);
  }
  const options = { timeout: (seconds + 30) * 1000, intervals: [200] };
  await expect.poll(readSeconds, options).toBeGreaterThanOrEqual(seconds);
}

export async function recordFor(page, { seconds, isFirst }) {
  await startRecording(page, { isFirst });
  await waitForTimer(page, seconds);
  await page.getByRole('button', { name: 'Stop' }).click();
}
