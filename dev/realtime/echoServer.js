const PAGE_SIZE = 30;

/**
 * An in-memory stand-in for `/ws`, with the same event names. It stores each `message.send` as a
 * message of `user` and echoes it. `createSocket` takes the place of the adapter of that name.
 */
export function createEchoServer({ user } = {}) {
  const sockets = new Set();
  const messages = [];

  function sendFrame(socket, type, payload = {}) {
    const data = JSON.stringify({ type, payload });
    Promise.resolve().then(() => sockets.has(socket) && socket.onmessage({ data }));
  }

  function closeSocket(socket) {
    if (sockets.delete(socket)) Promise.resolve().then(() => socket.onclose());
  }

  function publishEvent(type, payload) {
    if (server.isDroppingEvents) return;
    sockets.forEach((socket) => sendFrame(socket, type, payload));
  }

  function getChannelMessages(channelId) {
    return messages.filter((message) => message.channelId === channelId);
  }

  /** Stores a message and publishes it to the sockets that are open. */
  function addMessage({ sender, ...fields }) {
    const message = {
      id: `message-${messages.length + 1}`,
      sequence: getChannelMessages(fields.channelId).length + 1,
      senderId: sender.id,
      sender,
      kind: 'text',
      body: '',
      photo: null,
      audio: null,
      isRemoved: false,
      scamWarning: null,
      sentAt: new Date().toISOString(),
      ...fields,
    };
    messages.push(message);
    publishEvent('message.new', { ...message, shouldNotify: sender !== user });
    return message;
  }

  function receiveMessage(socket, { clientId, mediaUrl, ...fields }) {
    const fault = server.getFault(fields);
    if (fault?.code) return sendFrame(socket, 'error', { code: fault.code, clientId });
    if (fault === 'dropBeforeStoring') return closeSocket(socket);
    if (fault === 'dropBeforeAck') closeSocket(socket);
    const storedMessage = messages.find(({ id }) => id === clientId);
    const message = storedMessage ?? addMessage({ id: clientId, sender: user, ...fields });
    return sendFrame(socket, 'message.ack', message);
  }

  function createSocket() {
    const socket = {
      close: () => closeSocket(socket),
      send(data) {
        const { type, payload } = JSON.parse(data);
        if (!sockets.has(socket) || server.isSilent) return;
        if (type === 'ping') sendFrame(socket, 'pong');
        else receiveMessage(socket, payload);
      },
    };
    sockets.add(socket);
    server.connectionCount += 1;
    sendFrame(socket, 'ready');
    return socket;
  }

  /** Answers `GET /chats/{channelId}/messages`. */
  function listMessages(channelId, { before = Infinity, after } = {}) {
    const channelMessages = getChannelMessages(channelId);
    const range = channelMessages.slice(after ?? 0, before - 1);
    return {
      results: after === undefined ? range.slice(-PAGE_SIZE) : range.slice(0, PAGE_SIZE),
      hasMore: range.length > PAGE_SIZE,
      lastSequence: channelMessages.length,
    };
  }

  const server = {
    /** Returns nothing, a refusal `{code}`, `dropBeforeStoring` or `dropBeforeAck` for a send. */
    getFault: () => undefined,
    /** Ignores every frame, as a dead connection does. */
    isSilent: false,
    /** Publishes nothing, as when Redis loses an event. */
    isDroppingEvents: false,
    connectionCount: 0,
    messages,
    addMessage,
    createSocket,
    dropSockets: () => sockets.forEach(closeSocket),
    listMessages,
    publishEvent,
  };
  return server;
}
