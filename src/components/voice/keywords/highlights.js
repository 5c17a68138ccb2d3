import { getOtherSide, hasKeyword } from './selection';

// A Korean span ends at a stem, which looks broken without its ending: 잘 웃|는.
const WORD_ENDING_PATTERN = /^[가-힣]{0,4}/;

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

  const spans = [...keywords].sort((first, second) => first.start - second.start);
  spans.forEach((span, index) => {
    const side = findCurrentSide(span, selection);
    if (!side) return;
    const gap = codePoints.slice(span.end, spans[index + 1]?.start).join('');
    appendPart(span.start);
    appendPart(span.end + gap.match(WORD_ENDING_PATTERN)[0].length, side);
  });
  appendPart(codePoints.length);
  return parts;
}
