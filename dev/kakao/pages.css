@font-face {
  font-family: Pretendard;
  src: url(/fonts/Pretendard-Medium.otf);
}
@font-face {
  font-family: Pretendard;
  font-weight: 600 800;
  src: url(/fonts/Pretendard-SemiBold.otf);
}
* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
  color: inherit;
}
body {
  background: #f6f5f2;
  color: #191919;
  font:
    20px/1.4 Pretendard,
    sans-serif;
}
header {
  padding: 28px 20px;
  background: #fee500;
  text-align: center;
}
h1 {
  font-size: 28px;
  font-weight: 800;
}
h2,
strong {
  display: block;
  font-size: 22px;
  font-weight: 700;
}
main {
  display: grid;
  gap: 20px;
  max-width: 480px;
  margin: auto;
  padding: 20px;
}
form,
label {
  display: grid;
  gap: 10px;
}
button,
input {
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  border: 1px solid #8a8a8a;
  border-radius: 12px;
  background: #fff;
}
button {
  cursor: pointer;
  font-weight: 600;
}
button:hover,
button:active {
  background: #fff9c4;
}
.card,
.login {
  border: 0;
  border-radius: 16px;
  box-shadow: 0 2px 8px #0000000f;
}
.card {
  padding: 20px;
  background: #fff;
}
.login {
  display: flex;
  align-items: center;
  gap: 14px;
  font-weight: 400;
  text-align: left;
}
.id {
  min-width: 72px;
  text-align: center;
  padding: 8px 10px;
  border-radius: 12px;
  background: #fee500;
  font-weight: 700;
}
.primary {
  border: 0;
  background: #fee500;
}
