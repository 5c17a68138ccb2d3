import path from 'node:path';
import { setPreferences } from '../support';
import { auditPage } from './auditPage';
import { translateOverlays } from './translateOverlays';
import { OUTPUT_DIRECTORY, SETUP_VARIANT, VARIANTS } from './variants';

/** Runs in the page. Gives up after maxFrameCount, because a timer or waveform never stops changing. */
async function waitForStableLayout({ stableFrameCount, maxFrameCount }) {
  await document.fonts.ready;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let frame = 0; frame < maxFrameCount && unchangedFrameCount < stableFrameCount; frame += 1) {
    await new Promise(requestAnimationFrame);
    const isLoadingImage = [...document.images].some(
      (image) => !image.complete && image.loading !== 'lazy',
    );
    unchangedFrameCount = isLoadingImage ? 0 : unchangedFrameCount + 1;
  }
  observer.disconnect();
}

async function applyVariant(page, { viewport, preferences }) {
  await setPreferences(page, preferences);
  // A sheet measures itself on a resize, with the safe-area inset from before that resize.
  const hasSheet = (await page.getByTestId('sheet').count()) > 0;
  for (const extraHeight of hasSheet ? [1, 0] : [0]) {
    await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
    await page.evaluate(waitForStableLayout, { stableFrameCount: 5, maxFrameCount: 40 });
  }
}

/** Saves and audits page in every variant. Returns one line for each distinct violation. */
export async function captureVariants(page, { feature, name }) {
  const variantNamesByViolation = new Map();
  await page.mouse.move(0, 0);
  await page.evaluate(waitForStableLayout, { stableFrameCount: 15, maxFrameCount: 90 });

  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const restoreOverlays = await translateOverlays(page, variant.preferences.language);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, feature, variant.name, `${name}.png`),
      animations: 'disabled',
    });
    for (const { rule, message } of await auditPage(page)) {
      const violation = `${name}: ${rule}: ${message}`;
      const variantNames = variantNamesByViolation.get(violation) ?? new Set();
      variantNamesByViolation.set(violation, variantNames.add(variant.name));
    }
    await restoreOverlays();
  }
  await applyVariant(page, SETUP_VARIANT);

  return [...variantNamesByViolation].map(
    ([violation, names]) => `${violation} [${[...names].join(', ')}]`,
  );
}
