/**
 * The newest messages of one chat. Every visible message with a sequence above `floor` and up to
 * `cursor` is in `messages`; those above `cursor` arrived after a gap. `floor` is 0 when no older
 * message exists.
 *
 * @import { Message } from '../api/schema'
 * @typedef {{messages: Message[], floor: number, cursor: number}} Timeline
 */

const KEPT_MESSAGE_COUNT = 30;

function advanceCursor(timeline) {
  let cursor = Math.max(timeline.cursor, timeline.floor);
  for (const { sequence } of timeline.messages) {
    if (sequence === cursor + 1) cursor = sequence;
  }
  return { ...timeline, cursor };
}

/** Builds a timeline from the newest page of a chat. */
export function createTimeline({ results, hasMore, lastSequence }) {
  return { messages: results, floor: hasMore ? results[0].sequence - 1 : 0, cursor: lastSequence };
}

/** Replaces the messages above `after` and up to `lastSequence` with the fetched `results`. */
export function mergeRange(timeline, { after, results, lastSequence }) {
  const messages = [
    ...timeline.messages.filter(({ sequence }) => sequence <= after),
    ...results.filter(({ sequence }) => sequence > timeline.floor),
    ...timeline.messages.filter(({ sequence }) => sequence > lastSequence),
  ];
  const cursor =
    after <= timeline.cursor ? Math.max(timeline.cursor, lastSequence) : timeline.cursor;
  return advanceCursor({ ...timeline, messages, cursor });
}

/** Inserts a `message` from the socket, which may repeat it or deliver it out of order. */
export function insertMessage(timeline, message) {
  const isKnown =
    message.sequence <= timeline.cursor || timeline.messages.some(({ id }) => id === message.id);
  if (isKnown) return timeline;
  const messages = [...timeline.messages, message];
  messages.sort((first, second) => first.sequence - second.sequence);
  return advanceCursor({ ...timeline, messages });
}

export function hasGap({ messages, cursor }) {
  return messages.length > 0 && messages[messages.length - 1].sequence > cursor;
}

/** Bounds the timeline of a chat that is not on screen. */
export function trimTimeline(timeline) {
  if (timeline.messages.length <= KEPT_MESSAGE_COUNT) return timeline;
  const messages = timeline.messages.slice(-KEPT_MESSAGE_COUNT);
  return advanceCursor({ ...timeline, messages, floor: messages[0].sequence - 1 });
}
