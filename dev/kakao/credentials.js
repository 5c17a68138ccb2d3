/** The application registered at the fake. server/dev/settings.py holds the same values. */
module.exports = {
  CLIENT_ID: 'dev-client-id',
  CLIENT_SECRET: 'dev-client-secret',
  ADMIN_KEY: 'dev-admin-key',
  REDIRECT_PATH: '/auth/kakao/callback',
};
