const { randomUUID } = require('node:crypto');
const express = require('express');
const { CLIENT_ID, REDIRECT_PATH } = require('./credentials');
const logins = require('./logins.json');
const { renderErrorPage, renderLoginPage } = require('./pages');

const CODE_LIFETIME_MS = 10 * 60 * 1000;

/** Any host is accepted, because a phone reaches the API at a LAN address that changes. */
function isRegisteredRedirect(redirectUri) {
  const url = URL.parse(redirectUri);
  return (
    ['http:', 'https:'].includes(url?.protocol) && url.pathname === REDIRECT_PATH && !url.search
  );
}

function findRequestError(query) {
  if (query.client_id !== CLIENT_ID)
    return ['KOE101', 'client_id is not a registered REST API key.'];
  if (!isRegisteredRedirect(query.redirect_uri))
    return ['KOE006', 'redirect_uri is not registered.'];
  if (query.response_type !== 'code') return ['KOE001', 'response_type must be "code".'];
  if (query.code_challenge && query.code_challenge_method !== 'S256') {
    return ['KOE001', 'code_challenge_method must be "S256".'];
  }
  return null;
}

function validateRequest(request, response, next) {
  const error = findRequestError(request.query);
  if (error) response.status(400).send(renderErrorPage(...error));
  else next();
}

/** Returns the account of a submitted form, or null when a field is malformed. */
function parseAccount({ login, kakaoId = '', birthYear = '' }) {
  if (login) return logins.find((account) => account.kakaoId === login) ?? null;
  if (!/^[1-9]\d{0,14}$/.test(kakaoId) || !/^(\d{4})?$/.test(birthYear)) return null;
  return { kakaoId, birthYear };
}

function redirectToClient(response, query, parameters) {
  const url = new URL(query.redirect_uri);
  url.search = new URLSearchParams({ ...parameters, ...(query.state && { state: query.state }) });
  response.redirect(url.href);
}

function createAuthorizeRouter({ grantsByCode }) {
  const router = express.Router();
  router
    .route('/oauth/authorize')
    .all(validateRequest)
    .get((request, response) => response.send(renderLoginPage(logins)))
    .post(({ query, body }, response) => {
      if (body.cancel) {
        const denial = { error: 'access_denied', error_description: 'User denied access' };
        return redirectToClient(response, query, denial);
      }
      const account = parseAccount(body);
      if (!account) {
        const message = 'kakaoId must be 1 to 15 digits, and birthYear 4 digits or empty.';
        return response.status(400).send(renderErrorPage('KOE001', message));
      }
      const code = randomUUID();
      grantsByCode.set(code, {
        account,
        redirectUri: query.redirect_uri,
        codeChallenge: query.code_challenge,
        expiresAt: Date.now() + CODE_LIFETIME_MS,
      });
      return redirectToClient(response, query, { code });
    });
  return router;
}

module.exports = { createAuthorizeRouter };
