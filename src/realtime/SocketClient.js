import { AppError } from '../utils/AppError';
import { getBackoffDelay } from './backoff';

export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

/**
 * Keeps one socket open between `start` and `stop`. `createUrl()` resolves to an address with a
 * fresh ticket, and `onEvent(type, payload)` receives every frame, `ready` first.
 */
export class SocketClient {
  #options;
  /** The current attempt, `{socket, isReady}`; null while stopped or waiting to reconnect. */
  #connection = null;
  #isStarted = false;
  #failureCount = 0;
  /** One timer at a time: the next reconnect, the next ping, or the wait for a response. */
  #timer;
  #pendingSends = new Map();

  constructor({ createUrl, createSocket, onEvent }) {
    this.#options = { createUrl, createSocket, onEvent };
  }

  /** Connects now, or checks an open connection, which may have died in the background. */
  start() {
    this.#isStarted = true;
    if (!this.#connection) this.#connect();
    else if (this.#connection.isReady) this.#sendFrame('ping', {});
  }

  stop() {
    this.#isStarted = false;
    this.#disconnect();
  }

  /** Resolves to the stored message, or rejects with the server's code or `no_connection`. */
  sendMessage(payload) {
    if (!this.#connection?.isReady) return Promise.reject(new AppError('no_connection'));
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(() => this.#disconnect(), RESPONSE_TIMEOUT_MS);
      this.#pendingSends.set(payload.clientId, { resolve, reject, timeout });
      this.#sendFrame('message.send', payload);
    });
  }

  async #connect() {
    clearTimeout(this.#timer);
    const connection = { socket: null, isReady: false };
    const isCurrent = () => this.#connection === connection;
    this.#connection = connection;
    try {
      const url = await this.#options.createUrl();
      if (!isCurrent()) return;
      connection.socket = this.#options.createSocket(url);
    } catch {
      if (isCurrent()) this.#disconnect();
      return;
    }
    connection.socket.onmessage = ({ data }) => isCurrent() && this.#receiveFrame(JSON.parse(data));
    connection.socket.onclose = () => isCurrent() && this.#disconnect();
    this.#expectResponse();
  }

  #disconnect() {
    const socket = this.#connection?.socket;
    this.#connection = null;
    socket?.close();
    clearTimeout(this.#timer);
    for (const clientId of [...this.#pendingSends.keys()]) {
      this.#takePendingSend(clientId).reject(new AppError('no_connection'));
    }
    if (!this.#isStarted) return;
    this.#setTimer(() => this.#connect(), getBackoffDelay(this.#failureCount));
    this.#failureCount += 1;
  }

  #receiveFrame({ type, payload }) {
    this.#setTimer(() => this.#sendFrame('ping', {}), PING_INTERVAL_MS);
    if (type === 'ready') {
      this.#connection.isReady = true;
      this.#failureCount = 0;
    } else if (type === 'message.ack') {
      this.#takePendingSend(payload.id)?.resolve(payload);
    } else if (type === 'error') {
      this.#takePendingSend(payload.clientId)?.reject(new AppError(payload.code, payload));
    }
    this.#options.onEvent(type, payload);
  }

  #sendFrame(type, payload) {
    this.#expectResponse();
    this.#connection.socket.send(JSON.stringify({ type, payload }));
  }

  #expectResponse() {
    this.#setTimer(() => this.#disconnect(), RESPONSE_TIMEOUT_MS);
  }

  #setTimer(callback, delayMs) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(callback, delayMs);
  }

  #takePendingSend(clientId) {
    const pendingSend = this.#pendingSends.get(clientId);
    this.#pendingSends.delete(clientId);
    clearTimeout(pendingSend?.timeout);
    return pendingSend;
  }
}
