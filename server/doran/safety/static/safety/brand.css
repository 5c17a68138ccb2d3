/* The app's tokens and the parts that the console and the public page share. */
@font-face {
  font-family: Pretendard;
  font-weight: 400 500;
  font-display: swap;
  src: url('fonts/Pretendard-Medium.otf');
}
@font-face {
  font-family: Pretendard;
  font-weight: 600 800;
  font-display: swap;
  src: url('fonts/Pretendard-ExtraBold.otf');
}
:root {
  --background: #fff5f7;
  --surface: #fff;
  --primary: #ae1541;
  --primary-text: #9b1137;
  --primary-soft: #ffe8ee;
  --accent: #ef4d73;
  --text: #1f1a24;
  --text-muted: #4b4453;
  --neutral: #f4eff2;
  --outline: #8a8291;
  --divider: #f0e4e9;
  --success: #14583a;
  --success-soft: #e2f5ea;
  --warning: #6b3f00;
  --warning-soft: #fff1d6;
  --danger: #a11212;
  --danger-soft: #fdeceb;
  --control-height: 44px;
}
body {
  background: var(--background);
  color: var(--text);
  font-family: Pretendard, system-ui, sans-serif;
  overflow-wrap: break-word;
  word-break: keep-all;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.card {
  padding: 24px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 8px 20px rgb(155 17 55 / 6%);
}
.muted {
  color: var(--text-muted);
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: var(--control-height);
  padding: 0 18px;
  border-radius: 14px;
  background: var(--primary-soft);
  color: var(--primary-text);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  background: var(--primary);
  color: var(--surface);
}
.button.plain {
  background: var(--neutral);
  color: var(--text);
}
.button:hover {
  filter: brightness(0.95);
}
.segments {
  display: inline-flex;
  padding: 4px;
  border-radius: 999px;
  background: var(--primary-soft);
}
.segments > :is(a, button) {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 18px;
  border-radius: 999px;
  color: var(--text);
  text-decoration: none;
  cursor: pointer;
}
.segments > [aria-current]:is(a, button) {
  background: var(--surface);
  color: var(--primary-text);
  font-weight: 700;
}
