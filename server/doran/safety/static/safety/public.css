/* Members read this page, so it keeps the app's minimum text and target sizes. */
body {
  --control-height: 56px;
  max-width: 680px;
  margin: 0 auto;
  padding: 20px;
  font-size: 20px;
  line-height: 1.5;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
h1 {
  margin: 28px 0 20px;
  font-size: 30px;
  line-height: 1.3;
}
h2 {
  margin: 24px 0 8px;
  font-size: 24px;
}
h2:first-child {
  margin-top: 0;
}
p,
ol,
ul {
  margin: 12px 0 0;
}
ol,
ul {
  padding-left: 26px;
}
li + li {
  margin-top: 8px;
}
li::marker {
  color: var(--primary-text);
  font-weight: 700;
}
.card {
  margin-bottom: 16px;
}
.button {
  width: 100%;
  margin-top: 16px;
}
footer {
  padding: 12px 0;
  text-align: center;
}
