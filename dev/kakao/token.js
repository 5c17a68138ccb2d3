const { createHash, randomUUID } = require('node:crypto');
const express = require('express');
const { CLIENT_ID, CLIENT_SECRET } = require('./credentials');

function createError(error, errorCode, description) {
  return { error, error_description: description, error_code: errorCode };
}

function findClientError(body) {
  if (body.client_id !== CLIENT_ID) {
    return createError('invalid_client', 'KOE101', `Not exist client_id [${body.client_id}]`);
  }
  if (body.client_secret !== CLIENT_SECRET) {
    return createError('invalid_client', 'KOE010', 'Bad client credentials');
  }
  return null;
}

function findGrantError(grant, body) {
  if (body.grant_type !== 'authorization_code') {
    return createError('unsupported_grant_type', 'KOE001', 'Unsupported grant_type');
  }
  if (!grant || grant.expiresAt < Date.now()) {
    return createError(
      'invalid_grant',
      'KOE320',
      `authorization code not found for code=${body.code}`,
    );
  }
  if (body.redirect_uri !== grant.redirectUri) {
    return createError('invalid_grant', 'KOE303', 'Redirect URI mismatch.');
  }
  const challenge = createHash('sha256').update(String(body.code_verifier)).digest('base64url');
  if (grant.codeChallenge && grant.codeChallenge !== challenge) {
    // Kakao documents no KOE code for a PKCE failure, so this is the plain RFC 7636 error.
    return createError('invalid_grant', undefined, 'code_verifier does not match code_challenge.');
  }
  return null;
}

function createTokenRouter({ grantsByCode, accountsByToken, unlinkedIds }) {
  return express.Router().post('/oauth/token', ({ body }, response) => {
    const clientError = findClientError(body);
    if (clientError) return response.status(401).json(clientError);

    const grant = grantsByCode.get(body.code);
    grantsByCode.delete(body.code);
    const grantError = findGrantError(grant, body);
    if (grantError) return response.status(400).json(grantError);

    const accessToken = randomUUID();
    accountsByToken.set(accessToken, grant.account);
    unlinkedIds.delete(grant.account.kakaoId);
    return response.json({
      token_type: 'bearer',
      access_token: accessToken,
      expires_in: 21599,
      refresh_token: randomUUID(),
      refresh_token_expires_in: 5183999,
    });
  });
}

module.exports = { createTokenRouter };
