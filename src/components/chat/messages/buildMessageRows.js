import { millisecondsInMinute } from 'date-fns/constants';
import { isSameSeoulDay } from '../../../utils/dates';

const getMinute = (time) => Math.floor(time / millisecondsInMinute);

/**
 * Returns one `{message, isOwn, hasDate, hasSender, hasTime, status}` for each message, the queued
 * ones last. `status` is sending or failed for a queued message, read on the last one that the
 * partner has read, and sent on the member's newest one.
 */
export function buildMessageRows({
  storedMessages,
  queuedMessages,
  userId,
  kind,
  partnerReadSequence,
}) {
  const ownMessages = storedMessages.filter(({ senderId }) => senderId === userId);
  const lastReadMessage = ownMessages.findLast(({ sequence }) => sequence <= partnerReadSequence);
  // `message.new` may arrive before the acknowledgement that empties the outbox.
  const unsentMessages = queuedMessages.filter(
    (queued) => !ownMessages.some(({ id }) => id === queued.id),
  );
  const messages = [...storedMessages, ...unsentMessages];
  const times = messages.map(({ sentAt }) => Date.parse(sentAt));

  function getStatus(message) {
    if (!message.sequence) return message.errorCode ? 'failed' : 'sending';
    if (message === lastReadMessage) return 'read';
    return message === ownMessages.at(-1) ? 'sent' : null;
  }

  return messages.map((message, index) => {
    const isOwn = !message.sequence || message.senderId === userId;
    const hasDate = index === 0 || !isSameSeoulDay(times[index - 1], times[index]);
    const startsRun = hasDate || messages[index - 1].senderId !== message.senderId;
    const endsMinute =
      messages[index + 1]?.senderId !== message.senderId ||
      getMinute(times[index + 1]) !== getMinute(times[index]);
    return {
      message,
      isOwn,
      hasDate,
      // A tap plays or opens media, so the sender's name is the way to its menu.
      hasSender: kind === 'club' && !isOwn && (startsRun || message.kind !== 'text'),
      hasTime: Boolean(message.sequence) && endsMinute,
      status: getStatus(message),
    };
  });
}
