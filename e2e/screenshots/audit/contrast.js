import { listAncestors } from './dom.js';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];

function parseColor(cssColor) {
  const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
  return { rgb: [red, green, blue], alpha };
}

function getOpacity(element) {
  return listAncestors(element).reduce(
    (product, each) => product * getComputedStyle(each).opacity,
    1,
  );
}

/** Returns the colour that element paints, or null for a picture or gradient. */
function getPaint(element) {
  const style = getComputedStyle(element);
  if (element.matches('img, video, canvas, image') || style.backgroundImage !== 'none') return null;
  if (element instanceof SVGGeometryElement && style.fill !== 'none') {
    if (!style.fill.startsWith('rgb')) return null;
    const fill = parseColor(style.fill);
    return { ...fill, alpha: fill.alpha * style.fillOpacity };
  }
  return parseColor(style.backgroundColor);
}

export function isPainted(element) {
  return getPaint(element)?.alpha !== 0;
}

function blendColor(backdrop, { rgb, alpha }, opacity) {
  const weight = alpha * opacity;
  return rgb.map((channel, index) => channel * weight + backdrop[index] * (1 - weight));
}

function getLuminance(rgb) {
  const [red, green, blue] = rgb.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the elements painted above and below a run, each list topmost first. */
function getLayers({ element, rects: [rect] }) {
  const stack = document.elementsFromPoint(rect.x + rect.width / 2, rect.y + rect.height / 2);
  const index = stack.indexOf(element);
  // Hit testing misses a run that is scrolled out of view; its ancestors approximate the backdrop.
  if (index === -1) return { above: [], below: listAncestors(element) };
  return { above: stack.slice(0, index), below: stack.slice(index) };
}

export function isCovered(run) {
  return getLayers(run).above.some((layer) => isPainted(layer) && getOpacity(layer) > 0);
}

/** Returns the WCAG contrast ratio. A picture behind the text counts as its worst case. */
export function measureContrast(run) {
  const layers = getLayers(run).below.reverse();
  const ratios = [BLACK, WHITE].map((pictureColor) => {
    const background = layers.reduce(
      (backdrop, layer) =>
        blendColor(backdrop, getPaint(layer) ?? { rgb: pictureColor, alpha: 1 }, getOpacity(layer)),
      WHITE,
    );
    const cssColor = run.element instanceof SVGElement ? run.style.fill : run.style.color;
    const foreground = blendColor(background, parseColor(cssColor), getOpacity(run.element));
    const luminances = [foreground, background].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}
