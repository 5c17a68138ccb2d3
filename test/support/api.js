import { AxiosError } from 'axios';

import { apiClient, publicClient } from '../../src/api/client';

/** Thrown by a `stubApi` handler to answer with an error body. Any other error drops the request. */
export class ApiRefusal extends Error {
  constructor(status, code, details) {
    super(code);
    this.response = { status, data: { code, message: code, details } };
  }
}

let handlers;
let requests;

async function answerRequest(config) {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = { route, body, params: config.params, headers: config.headers };
  requests.push(request);
  try {
    if (!(route in handlers)) throw new ApiRefusal(404, 'not_found');
    const handler = handlers[route];
    const data = typeof handler === 'function' ? await handler(request) : handler;
    return { status: 200, data, headers: {}, config };
  } catch (error) {
    throw new AxiosError(error.message, error.code, config, null, error.response);
  }
}

export function resetApiStubs() {
  handlers = {};
  requests = [];
  apiClient.defaults.adapter = answerRequest;
  publicClient.defaults.adapter = answerRequest;
}

/** Adds `{'GET /me': body or (request) => body}` handlers; returns the live list of requests. */
export function stubApi(newHandlers) {
  Object.assign(handlers, newHandlers);
  return requests;
}

/** Returns a `stubApi` handler that always refuses. */
export function refuseWith(status, code, details) {
  return () => {
    throw new ApiRefusal(status, code, details);
  };
}
