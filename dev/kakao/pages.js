// These pages interpolate only constants and logins.json, never request data. Their forms have no
// action, so the browser posts back to the current URL with its OAuth parameters.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const STYLES = readFileSync(path.join(__dirname, 'pages.css'), 'utf8');

function renderPage(title, content) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${title}</title>
  <style>${STYLES}</style>
  <header><h1>${title}</h1><p>Development stand-in for Kakao Login</p></header>
  <main>${content}</main>
</html>`;
}

function renderLoginButton({ kakaoId, name, description }) {
  return `<button class="login" name="login" value="${kakaoId}">
    <span class="id">${kakaoId}</span>
    <span><strong lang="ko">${name}</strong>${description}</span>
  </button>`;
}

function renderLoginPage(logins) {
  return renderPage(
    'Choose a test login',
    `<form method="post">${logins.map(renderLoginButton).join('')}</form>
    <form method="post" class="card">
      <h2>Another account</h2>
      <label>Kakao id <input name="kakaoId" inputmode="numeric" pattern="[1-9][0-9]{0,14}" required></label>
      <label>Birth year (optional) <input name="birthYear" inputmode="numeric" pattern="[0-9]{4}"></label>
      <button class="primary">Sign in</button>
    </form>
    <form method="post"><button name="cancel" value="true">Cancel</button></form>`,
  );
}

function renderErrorPage(errorCode, message) {
  return renderPage(errorCode, `<p class="card">${message}</p>`);
}

module.exports = { renderErrorPage, renderLoginPage };
