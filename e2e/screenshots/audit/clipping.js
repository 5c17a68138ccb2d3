import { isPainted } from './contrast.js';
import { CONTROL_SELECTOR, listAncestors, removeIconGlyphs } from './dom.js';

const TOLERANCE_PX = 1.5;
const MAX_LABEL_LENGTH = 24;
const AXES = [
  { name: 'horizontally', start: 'left', end: 'right', overflow: 'overflowX' },
  { name: 'vertically', start: 'top', end: 'bottom', overflow: 'overflowY' },
];

function hasEllipsis(style) {
  return style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
}

/** A short text that is the whole content of a control is its label, not a preview. */
function isControlLabel({ element, text }) {
  const control = element.closest(CONTROL_SELECTOR);
  return text.length <= MAX_LABEL_LENGTH && removeIconGlyphs(control?.textContent ?? '') === text;
}

function findAxisClipping(run, axis) {
  let start = Math.min(...run.rects.map((rect) => rect[axis.start]));
  let end = Math.max(...run.rects.map((rect) => rect[axis.end]));
  const exceedsBox = (box) =>
    start < box[axis.start] - TOLERANCE_PX || end > box[axis.end] + TOLERANCE_PX;
  let isInFlow = true;

  for (const ancestor of listAncestors(run.element)) {
    const style = getComputedStyle(ancestor);
    if (['auto', 'scroll'].includes(style[axis.overflow])) return null;
    if (['inline', 'contents'].includes(style.display)) continue;

    const box = ancestor.getBoundingClientRect();
    if (exceedsBox(box)) {
      if (hasEllipsis(style)) {
        if (isControlLabel(run)) return 'is a label cut off by an ellipsis';
        [start, end] = [box[axis.start], box[axis.end]];
      } else if (style[axis.overflow] !== 'visible') {
        return `is clipped ${axis.name}`;
      } else if (isInFlow && isPainted(ancestor)) {
        return `overflows its box ${axis.name}`;
      }
    }
    // A badge is positioned outside its parent on purpose.
    if (['absolute', 'fixed'].includes(style.position)) isInFlow = false;
  }

  const viewport = new DOMRect(0, 0, window.innerWidth, window.innerHeight);
  return exceedsBox(viewport) ? `leaves the screen ${axis.name}` : null;
}

/** Describes how a run is cut off, or returns null when scrolling can reveal all of it. */
export function findClipping(run) {
  return AXES.map((axis) => findAxisClipping(run, axis)).find(Boolean) ?? null;
}
