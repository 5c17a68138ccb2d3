// This directory runs in the page; auditPage.js loads it.
import { findClipping } from './clipping.js';
import { isCovered, measureContrast } from './contrast.js';
import { isAriaHidden, listControls, listTextRuns, removeIconGlyphs } from './dom.js';

const MIN_FONT_SIZE = 20;
const MIN_TARGET_SIZE = 56;
const MIN_CONTRAST = 7;

const KEY_PATH = /^[a-z]\w+([.:][a-zA-Z]\w*)+$/;
const CAMEL_CASE_KEY = /^[a-z]{2,}([A-Z][a-z]+)+$/;
const DOMAIN_NAME = /\.(kr|com|net|org|app|example)$/;
const PLACEHOLDER = /\{\{.+\}\}|\$t\(/;

function isUntranslated(text) {
  const isKey = (KEY_PATH.test(text) && !DOMAIN_NAME.test(text)) || CAMEL_CASE_KEY.test(text);
  return isKey || PLACEHOLDER.test(text);
}

function getLabel(control) {
  const labelIds = control.getAttribute('aria-labelledby')?.split(' ') ?? [];
  const candidates = [
    ...labelIds.map((id) => document.getElementById(id)?.textContent),
    control.getAttribute('aria-label'),
    ...[...(control.labels ?? [])].map((label) => label.textContent),
    control.matches('textarea') ? '' : control.textContent,
    control.querySelector('img')?.alt,
  ];
  return candidates.map((candidate) => removeIconGlyphs(candidate ?? '')).find(Boolean);
}

function createViolations(subject, detailsByRule) {
  return Object.entries(detailsByRule)
    .filter(([, detail]) => detail)
    .map(([rule, detail]) => ({
      rule,
      message: `${JSON.stringify(subject.slice(0, 80))} ${detail}`,
    }));
}

function auditTextRun(run) {
  const fontSize = parseFloat(run.style.fontSize);
  const contrast = measureContrast(run);
  return createViolations(run.text, {
    'font-size': fontSize < MIN_FONT_SIZE && `is ${fontSize} pt`,
    contrast: contrast < MIN_CONTRAST && `has a contrast of ${contrast.toFixed(2)}`,
    clipping: findClipping(run),
    translation: isUntranslated(run.text) && 'is an untranslated key',
  });
}

function auditControl(control) {
  const label = getLabel(control);
  const { width, height } = control.getBoundingClientRect();
  const size = [width, height].map(Math.round);
  const html = control.outerHTML.replace(/ (class|style)="[^"]*"/g, '');
  return createViolations(label ?? html, {
    'target-size': Math.min(...size) < MIN_TARGET_SIZE && `is ${size.join(' x ')} pt`,
    label: !label && 'has no label',
    translation: label && isUntranslated(label) && 'is an untranslated key',
  });
}

/** Returns `{rule, message}` for every violation in the document. */
export function auditDocument() {
  // elementsFromPoint skips layers that ignore the pointer, although they are painted.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('@layer audit { :not(svg *) { pointer-events: auto !important; } }');
  document.adoptedStyleSheets.push(sheet);
  try {
    // Inactive tabs stay mounted under the active one, hidden from both eyes and screen readers.
    const runs = listTextRuns().filter((run) => !(isAriaHidden(run.element) && isCovered(run)));
    return [...runs.flatMap(auditTextRun), ...listControls().flatMap(auditControl)];
  } finally {
    document.adoptedStyleSheets.pop();
  }
}
