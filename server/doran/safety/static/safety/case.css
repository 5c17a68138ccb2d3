.case {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 300px;
  align-items: start;
  gap: 20px;
}
@media (width < 900px) {
  .case {
    grid-template-columns: minmax(0, 1fr);
  }
}
.item-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.item-header > :is(.muted, .member) {
  margin-right: auto;
}
summary.item-header {
  cursor: pointer;
}
details[open] > summary.item-header {
  margin-bottom: 16px;
}
details[open] > summary.item-header .material-symbols-outlined {
  rotate: 180deg;
}
.byline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
  font-size: 14px;
}
.byline time {
  color: var(--text-muted);
}
.byline a {
  font-weight: 700;
  text-decoration: underline;
}
.evidence {
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 18px;
  border-radius: 18px;
  background: var(--background);
}
.evidence h4 {
  font-size: 17px;
  font-weight: 700;
}
.bubble {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border: 2px solid transparent;
  border-radius: 16px;
  background: var(--surface);
  font-size: 16px;
}
.reported:not(:only-child) .bubble {
  border-color: var(--primary);
}
.evidence.chat li {
  display: grid;
  justify-items: start;
  max-width: 80%;
}
.evidence.chat li:not(.by-member, .reported) {
  align-self: flex-end;
  justify-items: end;
}
.evidence.chat li:not(.by-member, .reported) .bubble {
  background: var(--primary-soft);
}
.evidence.chat .bubble {
  padding: 8px 14px;
}
.attachments {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.attachments img {
  max-width: 240px;
  height: 150px;
  border-radius: 12px;
  object-fit: contain;
}
.reports li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}
.member-panel {
  --avatar-size: 96px;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  text-align: center;
}
.member-panel h2 {
  overflow-wrap: anywhere;
}
.member-panel > :is(dl, .button, .callout) {
  align-self: stretch;
}
.member-panel dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px;
  margin: 12px 0;
}
.member-panel dt {
  color: var(--text-muted);
  text-align: left;
}
.member-panel dd {
  text-align: right;
}
.timeline li {
  padding-left: 14px;
  border-left: 3px solid var(--primary-soft);
}
.timeline li + li {
  margin-top: 14px;
}
