const CONTROL_ROLES = [
  'button',
  'link',
  'tab',
  'checkbox',
  'radio',
  'switch',
  'menuitem',
  'option',
  'slider',
];

export const CONTROL_SELECTOR = [
  'button, a[href], input, textarea, select',
  '[tabindex="0"]:not([role="none"], [role="presentation"], [role="dialog"])',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(', ');

/** Icon fonts draw their glyphs from the Unicode private use areas. */
export function removeIconGlyphs(text) {
  return text.replace(/\p{Private_Use}/gu, '').trim();
}

/** Returns element and its ancestors, innermost first. */
export function listAncestors(element) {
  return element ? [element, ...listAncestors(element.parentElement)] : [];
}

function isRendered(element) {
  return element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
}

export function isAriaHidden(element) {
  return element.closest('[aria-hidden="true"], [inert]') !== null;
}

/** Measures word by word, because trailing spaces hang outside a wrapped line. */
function measureWords(textNode) {
  const range = document.createRange();
  return [...textNode.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    return [...range.getClientRects()];
  });
}

function listTextNodeRuns() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const runs = [];
  while (walker.nextNode()) {
    const { data, parentElement: element } = walker.currentNode;
    const text = removeIconGlyphs(data);
    if (!text || !isRendered(element)) continue;
    const rects = measureWords(walker.currentNode);
    if (rects.length > 0) runs.push({ element, text, rects, style: getComputedStyle(element) });
  }
  return runs;
}

function listFieldRuns() {
  const selector =
    'textarea, input:not([type="checkbox"], [type="radio"], [type="range"], [type="file"])';
  return [...document.querySelectorAll(selector)]
    .filter((element) => isRendered(element) && (element.value || element.placeholder))
    .map((element) => ({
      element,
      text: element.value || element.placeholder,
      rects: [element.getBoundingClientRect()],
      style: getComputedStyle(element, element.value ? null : '::placeholder'),
    }));
}

/** Returns `{element, text, rects, style}` for each text node, field value and placeholder. */
export function listTextRuns() {
  return [...listTextNodeRuns(), ...listFieldRuns()];
}

export function listControls() {
  return [...document.querySelectorAll(CONTROL_SELECTOR)].filter(
    (element) => isRendered(element) && !isAriaHidden(element),
  );
}
