/* Unfold's frame */
#main,
#main > div:first-child {
  border-color: transparent;
  background: var(--background);
}
#main > div {
  padding-inline: 32px;
}
#main > div:first-child {
  margin: 12px 0 8px;
}
#main h1,
#main h1 span {
  line-height: 1.5;
  font-size: 24px;
}
#nav-sidebar,
#nav-sidebar-inner {
  border-color: var(--divider);
  background: var(--surface);
}
#nav-sidebar-apps a {
  height: 46px;
  font-size: 15px;
}
#nav-sidebar-apps a.active {
  background: var(--primary-soft);
  color: var(--primary-text);
}

/* Page */
.console-page,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.console-page,
.login-page {
  font-size: 15px;
  line-height: 1.5;
}
.console-page {
  padding-bottom: 32px;
}
.console-page h2 {
  font-size: 20px;
  font-weight: 700;
}
.console-page h3 {
  font-size: 17px;
  font-weight: 700;
}
.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-bottom: 4px;
}
.chip {
  display: inline-block;
  padding: 3px 12px;
  border-radius: 999px;
  background: var(--neutral);
  color: var(--text);
  font-size: 14px;
  white-space: nowrap;
}
.chip.primary {
  background: var(--primary-soft);
  color: var(--primary-text);
}
.chip.success,
.callout.success {
  background: var(--success-soft);
  color: var(--success);
}
.chip.warning {
  background: var(--warning-soft);
  color: var(--warning);
  font-weight: 700;
}
.callout {
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--warning-soft);
  color: var(--warning);
  text-align: left;
}
.chip.danger,
.callout.danger {
  background: var(--danger-soft);
  color: var(--danger);
}
.member {
  display: flex;
  align-items: center;
  gap: 12px;
}
.member strong {
  display: block;
  font-size: 16px;
}
.avatar,
.avatar.material-symbols-outlined {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--avatar-size, 48px);
  height: var(--avatar-size, 48px);
  max-width: none;
  border-radius: 50%;
  background: var(--neutral);
  color: var(--outline);
  font-size: calc(var(--avatar-size, 48px) / 2);
  object-fit: cover;
}
.totals {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 16px;
}
.totals dt {
  color: var(--text-muted);
}
.totals dd {
  color: var(--primary-text);
  font-size: 34px;
  font-weight: 700;
  line-height: 1.2;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding-block: 56px;
  text-align: center;
}
.empty .material-symbols-outlined {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--accent);
  font-size: 48px;
}

.empty .button {
  margin-top: 16px;
}

/* Tables */
.card.table-card {
  padding: 4px 0;
  overflow-x: auto;
}
.table-card table {
  width: 100%;
}
.table-card :is(th, td) {
  padding: 14px 12px;
  text-align: left;
}
.table-card :is(th, td):first-child {
  padding-left: 24px;
}
.table-card :is(th, td):last-child {
  padding-right: 24px;
}
.table-card th {
  color: var(--text-muted);
  font-size: 14px;
  font-weight: 500;
  white-space: nowrap;
}
.table-card tbody tr {
  position: relative;
  border-top: 1px solid var(--divider);
}
.table-card tr:has(.row-link):hover {
  background: var(--background);
}
.table-card td.row-action {
  text-align: right;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.single-line {
  white-space: nowrap;
}
.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

/* Forms */
.form {
  display: flex;
  flex-direction: column;
  gap: 18px;
  text-align: left;
}
.form footer {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}
.action {
  max-width: 720px;
}
.field {
  display: grid;
  gap: 6px;
}
.field .muted {
  font-size: 14px;
}
.field-label {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
}
:is(.field, .search) :is([type='text'], [type='password'], [type='search'], textarea) {
  width: 100%;
  min-height: var(--control-height);
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
}
:is(.field, .search) :is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 18px;
  height: 18px;
  appearance: auto;
  accent-color: var(--primary);
}
.search ::placeholder {
  color: var(--text-muted);
}
.field[role='radiogroup'] > div {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.field[role='radiogroup'] > div label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 14px;
  border-radius: 14px;
  background: var(--neutral);
  cursor: pointer;
}
.field[role='radiogroup'] > div label:has(:checked) {
  background: var(--primary-soft);
  color: var(--primary-text);
  font-weight: 700;
}
.field .errorlist {
  color: var(--danger);
}
.search {
  display: flex;
  align-items: center;
  gap: 16px;
  max-width: 720px;
  white-space: nowrap;
}

/* Login */
.login-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 20px;
  min-height: 100vh;
  padding: 20px;
  background: radial-gradient(circle at 50% 0, var(--primary-soft), var(--background) 70%);
}
.login-page .card {
  width: 100%;
  max-width: 420px;
  padding: 36px;
  text-align: center;
}
.login-page img {
  margin: 0 auto 12px;
}
.login-page h1 {
  font-size: 26px;
  font-weight: 700;
}
.login-page .form {
  margin-top: 24px;
}
