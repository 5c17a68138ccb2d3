/** A `PushGateway` that needs no server and fires notices on demand. */
export function createFakePushGateway() {
  const handlers = new Set();
  const registeredTokens = [];
  let noticeCount = 0;

  function fireNotice(fields) {
    noticeCount += 1;
    const notice = {
      id: `notice-${noticeCount}`,
      actor: null,
      subjectTitle: '',
      isRead: false,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    handlers.forEach((handler) => handler(notice));
  }

  return {
    async register(token) {
      registeredTokens.push(token);
    },
    onNotice(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    registeredTokens,
    fireNotice,
    fireMatchNotice: ({ actor, channelId }) =>
      fireNotice({ kind: 'match', actor, subjectId: channelId }),
    fireMeetupNotice: ({ meetupId, title }) =>
      fireNotice({ kind: 'meetup_cancelled', subjectId: meetupId, subjectTitle: title }),
  };
}
