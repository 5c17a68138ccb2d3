/** Returns the `count` keywords that introduce `profile`: shared ones, then the member's own. */
export function selectKeywords({ selfKeywords, idealKeywords, sharedKeywordIds }, count) {
  const allKeywords = [...selfKeywords, ...idealKeywords];
  const sharedKeywords = sharedKeywordIds.map((id) =>
    allKeywords.find((keyword) => keyword.id === id),
  );
  const otherKeywords = selfKeywords.filter(({ id }) => !sharedKeywordIds.includes(id));
  return [...sharedKeywords, ...otherKeywords].slice(0, count);
}
