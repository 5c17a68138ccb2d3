const path = require('node:path');
const express = require('express');
const { createAuthorizeRouter } = require('./authorize');
const { createTokenRouter } = require('./token');
const { createUserRouter } = require('./user');

/** Serves the Kakao Login routes of kauth.kakao.com and kapi.kakao.com from memory. */
function createFakeKakao() {
  const store = {
    grantsByCode: new Map(),
    accountsByToken: new Map(),
    unlinkedIds: new Set(),
  };
  return express()
    .use('/fonts', express.static(path.join(__dirname, '../../assets/fonts')))
    .use(express.urlencoded())
    .use((request, response, next) => {
      request.body ??= {};
      next();
    })
    .use(createAuthorizeRouter(store), createTokenRouter(store), createUserRouter(store));
}

module.exports = { createFakeKakao };
