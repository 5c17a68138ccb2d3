/**
 * A dialog, toast or field error keeps the text that it opened with, and scenes are set up in
 * English. This module puts the Korean text of the same key into them for the Korean variants.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/scripts/commands';

const OVERLAY_SELECTOR = '[aria-modal="true"], [role="alert"], [data-testid="toast"]';

function readResource(language, fileName) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'src/i18n', language, fileName)));
}

function listTextPairs(english, korean) {
  if (typeof english === 'string') return [[english, korean]];
  // Korean has no singular form.
  const getKorean = (key) => korean[key] ?? korean[key.replace(/_one$/, '_other')];
  return Object.keys(english).flatMap((key) => listTextPairs(english[key], getKorean(key)));
}

function toReplacement([english, korean]) {
  const escapedText = english.replace(/[.*+?^$()|[\]\\]/g, '\\$&');
  return {
    pattern: `^${escapedText.replace(/{{(\w+)[^}]*}}/g, '(?<$1>.+)')}$`,
    template: korean,
    literalLength: english.replace(/{{.*?}}/g, '').length,
  };
}

const REPLACEMENTS = readdirSync(path.join(ROOT_DIRECTORY, 'src/i18n/en'))
  .filter((fileName) => fileName.endsWith('.json'))
  .flatMap((fileName) => listTextPairs(readResource('en', fileName), readResource('ko', fileName)))
  .map(toReplacement)
  .filter(({ literalLength }) => literalLength > 1)
  .sort((first, second) => second.literalLength - first.literalLength);

/** Runs in the page. Returns a function that restores the English texts. */
function replaceTexts({ selector, replacements }) {
  function translateParagraph(text) {
    if (!/[a-z]{2}/i.test(text)) return text;
    const match = replacements.find(({ pattern }) => new RegExp(pattern).test(text));
    if (!match) return text;
    const { groups } = new RegExp(match.pattern).exec(text);
    return match.template.replace(/{{(\w+)[^}]*}}/g, (_, name) => translateParagraph(groups[name]));
  }

  const originalTexts = new Map();
  for (const overlay of document.querySelectorAll(selector)) {
    const walker = document.createTreeWalker(overlay, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) originalTexts.set(walker.currentNode, walker.currentNode.data);
  }
  originalTexts.forEach((text, node) => {
    node.data = text.split('\n\n').map(translateParagraph).join('\n\n');
  });
  return () => originalTexts.forEach((text, node) => (node.data = text));
}

/** Returns an async function that undoes the change. */
export async function translateOverlays(page, language) {
  if (language === 'en' || (await page.locator(OVERLAY_SELECTOR).count()) === 0) {
    return async () => {};
  }
  const options = { selector: OVERLAY_SELECTOR, replacements: REPLACEMENTS };
  const restoreTexts = await page.evaluateHandle(replaceTexts, options);
  return () => restoreTexts.evaluate((restore) => restore());
}
