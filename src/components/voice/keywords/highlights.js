import { getOtherSide, hasKeyword } from './selection';

function findCurrentSide({ keyword, side }, selection) {
  return [side, getOtherSide(side)].find((candidate) => hasKeyword(selection[candidate], keyword));
}

/**
 * Splits the transcript into `{text, side}` parts. `side` is set on the words of each keyword that
 * is still in `selection`, and follows a move. Where spans overlap, the earlier one keeps the words.
 */
export function splitTranscript({ transcript, keywords }, selection) {
  // The server counts code points, whereas a JavaScript string counts UTF-16 units.
  const codePoints = Array.from(transcript);
  const parts = [];
  let position = 0;

  function appendPart(end, side) {
    if (end <= position) return;
    parts.push({ text: codePoints.slice(position, end).join(''), side });
    position = end;
  }

  for (const span of [...keywords].sort((first, second) => first.start - second.start)) {
    const side = findCurrentSide(span, selection);
    if (!side) continue;
    appendPart(span.start);
    appendPart(span.end, side);
  }
  appendPart(codePoints.length);
  return parts;
}
