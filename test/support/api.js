import { AxiosError } from 'axios';

import { createMemoryApi } from '../../dev/api/memoryApi';
import { apiClient, publicClient } from '../../src/api/client';
import { getSuccessStatus, listRequestErrors, listResponseErrors } from './contract';

/** Thrown by a `stubApi` handler to answer with an error body. Any other error drops the request. */
export class ApiRefusal extends Error {
  constructor(status, code, details) {
    super(code);
    this.response = { status, data: { code, message: code, details } };
  }
}

let handlers;
let requests;
let memoryApi;
let contractErrors;

async function createResponse(request) {
  const { route } = request;
  if (!(route in handlers)) return memoryApi.handleRequest(request);
  const handler = handlers[route];
  try {
    const data = typeof handler === 'function' ? await handler(request) : handler;
    return { status: getSuccessStatus(route), data };
  } catch (error) {
    if (error instanceof ApiRefusal) return error.response;
    throw error;
  }
}

async function exchangeRequest(request) {
  const { route, body } = request;
  requests.push(request);
  contractErrors.push(...listRequestErrors(route, body).map((text) => `${route} request: ${text}`));
  const response = await createResponse(request);
  contractErrors.push(...listResponseErrors(route, response).map((text) => `${route}: ${text}`));
  return response;
}

async function answerRequest(config) {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = { route, body, params: config.params, headers: config.headers };
  const response = await exchangeRequest(request).catch((error) => {
    throw new AxiosError(error.message, error.code, config, null, error.response);
  });
  if (response.status < 400) return { ...response, headers: {}, config };
  throw new AxiosError(response.data.code, undefined, config, null, response);
}

export function resetApiStubs() {
  handlers = {};
  requests = [];
  memoryApi = createMemoryApi();
  contractErrors = [];
  apiClient.defaults.adapter = answerRequest;
  publicClient.defaults.adapter = answerRequest;
}

/** Returns how this test's requests and responses differed from openapi.yaml. */
export function getContractErrors() {
  return contractErrors;
}

/** Fills the in-memory API, which answers each route without a stub; returns its live state. */
export function seedApi(initialState) {
  memoryApi = createMemoryApi(initialState);
  return memoryApi.state;
}

/** The `uploadFile` adapter of the tests. It sends `POST /media` like any other request. */
export async function uploadFile({ fields, headers }) {
  const { status, data } = await exchangeRequest({ route: 'POST /media', body: fields, headers });
  return { status, body: JSON.stringify(data) };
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

/** Returns the bodies of those of `requests` that went to `route`. */
export function listBodies(requests, route) {
  return requests.filter((request) => request.route === route).map(({ body }) => body);
}
