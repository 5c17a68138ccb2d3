/** Sends a Like through the API and returns `{match, remainingLikeCount}`. */
export function sendLike(createApiClient, sender, recipient) {
  return createApiClient(sender).post('/likes', { toId: recipient.id });
}

/** Matches two members through their Likes and returns the match. */
export async function createMatch(createApiClient, member, partner) {
  await sendLike(createApiClient, partner, member);
  return (await sendLike(createApiClient, member, partner)).match;
}

/** Drags the top card of Meet by `distance` pixels, to the right when positive. */
export async function dragTopCard(page, distance) {
  const { x, y, width } = await page.getByTestId('top-card').boundingBox();
  await page.mouse.move(x + width / 2, y + 120);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + 120, { steps: 10 });
  await page.mouse.up();
}
