import { mkdirSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS } from '../support/baseConfig';
import { OUTPUT_DIRECTORY } from './variants';

const SCREENS_PER_SHEET = 4;
const STYLES = `
  body { display: flex; gap: 16px; width: max-content; margin: 0; padding: 16px; background: #35303a; }
  figure { width: min-content; margin: 0; color: #fff; font: 16px sans-serif; }
  img { display: block; margin-bottom: 8px; border-radius: 12px; }`;

function listSubdirectories(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => path.join(directory, entry.name));
}

function renderFigure(imagePath) {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure><img src="${source}">${path.parse(imagePath).name}</figure>`;
}

async function writeVariantSheets(page, variantDirectory) {
  const imagePaths = readdirSync(variantDirectory)
    .map((fileName) => path.join(variantDirectory, fileName))
    .sort((first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs);
  for (let index = 0; index * SCREENS_PER_SHEET < imagePaths.length; index += 1) {
    const figures = imagePaths
      .slice(index * SCREENS_PER_SHEET, (index + 1) * SCREENS_PER_SHEET)
      .map(renderFigure);
    await page.setContent(`<!doctype html><style>${STYLES}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: `${variantDirectory}-sheet-${index + 1}.png` });
  }
}

async function writeContactSheets() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: 1840, height: 1040 } });
  for (const variantDirectory of listSubdirectories(OUTPUT_DIRECTORY).flatMap(listSubdirectories)) {
    await writeVariantSheets(page, variantDirectory);
  }
  await browser.close();
  console.log(`\nContact sheets: ${OUTPUT_DIRECTORY}/<feature>/<variant>-sheet-<number>.png`);
}

/** Global setup: removes the previous run's pictures; its teardown writes the contact sheets. */
export default function resetOutputDirectory() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return writeContactSheets;
}
