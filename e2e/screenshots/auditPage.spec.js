import { expect, test } from '@playwright/test';
import { auditPage } from './auditPage';

const STYLES = `
  body { margin: 0; font: 20px/1.4 sans-serif; }
  p { margin: 0; }
  button, input { min-width: 56px; min-height: 56px; font: inherit; }
  .ellipsis { width: 60px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .layer { position: absolute; inset: 0; pointer-events: none; }
  .picture { background-image: linear-gradient(#000, #fff); }
  .faint::placeholder { color: #999; }`;
const ICON = '\uf101';
const SENTENCE = 'A sentence that is much wider than the screen of a phone';

const VIOLATING_PAGES = {
  'font-size': {
    'text of 19 pt': '<p style="font-size: 19px">Hello</p>',
    'a small field value': '<input aria-label="Name" value="Kim" style="font-size: 16px">',
    'small text hidden only from screen readers':
      '<p aria-hidden="true" style="font-size: 12px">3</p>',
    'small text scrolled out of view':
      '<div style="height: 50px; overflow: auto"><p style="margin-top: 2000px; font-size: 12px">Hello</p></div>',
  },
  contrast: {
    'grey text at 6.9:1': '<p style="color: #5a5a5a">Hello</p>',
    'text faded by an ancestor': '<div style="opacity: 0.5"><p>Hello</p></div>',
    'a faint placeholder': '<input class="faint" aria-label="Name" placeholder="Kim">',
    'text on a dark sibling layer':
      '<div class="layer" style="background: #222"></div><p style="position: relative">Hello</p>',
    'text directly on a picture':
      '<div class="layer picture"></div><p style="position: relative; color: #fff">Hello</p>',
  },
  'target-size': {
    'a low button': '<button style="min-height: 55px">OK</button>',
    'a narrow focusable element': '<div tabindex="0" style="width: 40px; height: 56px">Go</div>',
  },
  label: {
    'a button with only an icon': `<button>${ICON}</button>`,
    'a field without a label': '<input>',
  },
  clipping: {
    'text cut off at the bottom': '<p style="height: 10px; overflow: hidden">Hello</p>',
    'text wider than the screen': `<p style="white-space: nowrap">${SENTENCE}</p>`,
    'text wider than its chip': '<p style="width: 20px; background: #eee">Hello</p>',
    'text below a screen that does not scroll': '<p style="margin-top: 2000px">Hello</p>',
    'text cut off sideways in a vertical scroller': `<p style="overflow: hidden auto; white-space: nowrap">${SENTENCE}</p>`,
    'an ellipsis on a button label': '<button><p class="ellipsis">Send the message</p></button>',
  },
  translation: {
    'a key path': '<p>empty.title</p>',
    'a key with a namespace': '<p>clubs:join</p>',
    'a key as a label': '<button aria-label="voice.play">Play</button>',
    'a missing interpolation value': '<p>Hello, {{nickname}}</p>',
  },
};

const VALID_PAGES = {
  'text and controls at the limits': '<p style="color: #595959">Hello</p><button>OK</button>',
  'a small icon beside a word': `<button><span style="font-size: 12px; color: #aaa">${ICON}</span>Play</button>`,
  'a field inside its label': '<label>Name <input></label>',
  'an ellipsis on a preview': `<p class="ellipsis">${SENTENCE}</p>`,
  'a preview clamped to two lines': `<p style="width: 120px; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden">${SENTENCE}</p>`,
  'content scrolled out vertically':
    '<div style="height: 50px; overflow: hidden auto"><p style="margin-top: 2000px">Hello</p></div>',
  'content scrolled out horizontally': `<p style="overflow: auto hidden; white-space: nowrap">${SENTENCE}</p>`,
  'text on a dark scrim over a picture':
    '<div class="layer picture"></div><p style="position: relative; color: #fff; background: #000c">Hello</p>',
  'text dimmed by the backdrop of a dialog':
    '<p>Hello</p><div class="layer" style="background: #000a"></div>',
  'invisible text': '<p style="opacity: 0; font-size: 10px">Hello</p><p hidden>a.key</p>',
  'a domain name': '<p>ecrm.police.go.kr</p>',
};

async function listViolatedRules(page, body) {
  const html = `<!doctype html><meta charset="utf-8"><style>${STYLES}</style>${body}`;
  await page.route('http://localhost/', (route) =>
    route.fulfill({ contentType: 'text/html', body: html }),
  );
  await page.goto('http://localhost/');
  return (await auditPage(page)).map(({ rule }) => rule);
}

for (const [rule, pages] of Object.entries(VIOLATING_PAGES)) {
  for (const [description, body] of Object.entries(pages)) {
    test(`the audit reports ${rule} for ${description}`, async ({ page }) => {
      expect(await listViolatedRules(page, body)).toEqual([rule]);
    });
  }
}

for (const [description, body] of Object.entries(VALID_PAGES)) {
  test(`the audit accepts ${description}`, async ({ page }) => {
    expect(await listViolatedRules(page, body)).toEqual([]);
  });
}
