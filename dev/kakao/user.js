const express = require('express');
const { ADMIN_KEY } = require('./credentials');

function serializeAccount({ kakaoId, birthYear, gender }) {
  return {
    id: Number(kakaoId),
    connected_at: new Date().toISOString(),
    kakao_account: {
      birthyear_needs_agreement: !birthYear,
      ...(birthYear && { birthyear: String(birthYear) }),
      gender_needs_agreement: !gender,
      ...(gender && { gender }),
    },
  };
}

function createUserRouter({ accountsByToken, unlinkedIds }) {
  const router = express.Router();

  router.all('/v2/user/me', (request, response) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
    const account = accountsByToken.get(accessToken);
    if (!account) {
      return response.status(401).json({ msg: 'this access token does not exist', code: -401 });
    }
    return response.json(serializeAccount(account));
  });

  // An id counts as linked until it is unlinked: seeded members never signed in to this process.
  router.post('/v1/user/unlink', (request, response) => {
    if (request.get('Authorization') !== `KakaoAK ${ADMIN_KEY}`) {
      return response.status(401).json({ msg: 'wrong appKey format', code: -401 });
    }
    const { target_id_type: idType, target_id: kakaoId } = request.body;
    if (idType !== 'user_id' || !/^\d+$/.test(kakaoId)) {
      return response.status(400).json({ msg: 'target_id_type or target_id is invalid', code: -2 });
    }
    if (unlinkedIds.has(kakaoId)) {
      return response.status(400).json({ msg: 'NotRegisteredUserException', code: -101 });
    }
    unlinkedIds.add(kakaoId);
    for (const [accessToken, account] of accountsByToken) {
      if (account.kakaoId === kakaoId) accountsByToken.delete(accessToken);
    }
    return response.json({ id: Number(kakaoId) });
  });

  return router;
}

module.exports = { createUserRouter };
