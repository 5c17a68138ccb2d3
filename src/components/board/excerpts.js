const MAX_LENGTH = 140;
const MAX_LINE_COUNT = 6;
const CONTEXT_WORD_COUNT = 4;

/** Returns whether a card shows only the start of `body`. */
export function isLongBody(body) {
  return body.length > MAX_LENGTH || body.split('\n').length > MAX_LINE_COUNT;
}

/**
 * Splits `body` around the first match of `search`, ignoring spacing and case as the server does.
 * `before` keeps only its last words if the body is long. Returns null without a match.
 */
export function splitAtMatch(body, search) {
  const characters = [...search.replace(/\s/g, '')];
  const pattern = characters.map((character) => character.replace(/[$(-+.?[-^{-}]/, '\\$&'));
  const match = characters.length > 0 && new RegExp(pattern.join('\\s*'), 'i').exec(body);
  if (!match) return null;

  const before = body.slice(0, match.index);
  const words = before.split(/\s+/);
  const shouldShorten = isLongBody(body) && words.length > CONTEXT_WORD_COUNT;
  return {
    before: shouldShorten ? `… ${words.slice(-CONTEXT_WORD_COUNT).join(' ')}` : before,
    match: match[0],
    after: body.slice(match.index + match[0].length),
  };
}
