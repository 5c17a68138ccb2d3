import { buildMessageRows } from '../../../src/components/chat/messages/buildMessageRows';

function buildRows(lines, options) {
  const storedMessages = lines.map(([senderId, sentAt = '2027-01-11T09:00:00+09:00'], index) => ({
    id: `message-${index + 1}`,
    sequence: index + 1,
    kind: 'text',
    senderId,
    sentAt,
  }));
  const defaults = { queuedMessages: [], userId: 'me', kind: 'club', partnerReadSequence: 0 };
  return buildMessageRows({ storedMessages, ...defaults, ...options });
}

const getValues = (rows, key) => rows.map((row) => row[key]);

test('a date separator starts each day in Seoul', () => {
  const times = ['2027-01-11T14:58:00Z', '2027-01-11T14:59:00Z', '2027-01-11T15:00:00Z'];
  const rows = buildRows(times.map((time) => ['me', time]));
  expect(getValues(rows, 'hasDate')).toEqual([true, false, true]);
});

test("a sender's messages of one minute share one time", () => {
  const rows = buildRows([['a'], ['a'], ['b']]);
  expect(getValues(rows, 'hasTime')).toEqual([false, true, true]);
});

test.each([
  ['club', [true, false, false, true]],
  ['match', [false, false, false, false]],
])('sender names in a %s chat are %j', (kind, expected) => {
  expect(getValues(buildRows([['a'], ['a'], ['me'], ['a']], { kind }), 'hasSender')).toEqual(
    expected,
  );
});

test('the last read message and the newest one carry a status', () => {
  const rows = buildRows([['me'], ['me'], ['a'], ['me']], { partnerReadSequence: 3 });
  expect(getValues(rows, 'status')).toEqual([null, 'read', null, 'sent']);
});

test('a queued message that has been stored appears once', () => {
  const queuedMessages = [{ id: 'message-1' }, { id: 'queued' }, { id: 'refused', errorCode: 'x' }];
  const rows = buildRows([['me']], { queuedMessages });
  expect(getValues(rows, 'status')).toEqual(['sent', 'sending', 'failed']);
});
