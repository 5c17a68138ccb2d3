import { act, screen, userEvent } from '@testing-library/react-native';

import { ReportSheetHost } from '../../../src/components/safety/ReportSheetHost';
import { closeReport, openReport } from '../../../src/components/safety/reportTarget';
import {
  buildMember,
  pressButton,
  refuseWith,
  renderScreen,
  seedApi,
  stubApi,
} from '../../support';

const author = buildMember({ id: 'author', nickname: '청산' });

async function fillReport({ member = author, note = '' } = {}) {
  await renderScreen(ReportSheetHost);
  await act(async () => openReport({ context: 'post', targetRef: 'post-1', member }));
  await userEvent.press(screen.getByRole('radio', { name: 'Asking for money' }));
  await userEvent.paste(screen.getByLabelText('Details (optional)'), note);
}

afterEach(() => act(async () => closeReport()));

test('sends the reason and the trimmed note', async () => {
  const { reports } = seedApi();
  await fillReport({ note: ' 송금해 달래요 ' });

  await pressButton('Submit');
  await screen.findByText('Report received');

  expect(reports[0]).toMatchObject({
    context: 'post',
    targetRef: 'post-1',
    reason: 'money_request',
    note: '송금해 달래요',
  });
});

test('keeps the note when sending fails', async () => {
  stubApi({ 'POST /reports': refuseWith(429, 'rate_limited') });
  await fillReport({ note: '송금해 달래요' });

  await pressButton('Submit');
  await screen.findByText('Too many tries. Please wait a moment.');

  expect(screen.getByDisplayValue('송금해 달래요')).toBeOnTheScreen();
});

test('asks before closing over a typed note', async () => {
  await fillReport({ note: '송금해 달래요' });

  await pressButton('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('blocks the author when the offer is accepted', async () => {
  const { blocks } = seedApi({ members: [author] });
  await fillReport();

  await pressButton('Submit');
  await pressButton('Block');
  await screen.findByText('청산 is blocked.');

  expect(blocks).toMatchObject([{ member: author }]);
});

test('offers no block for the content of a deleted member', async () => {
  await fillReport({ member: null });

  await pressButton('Submit');
  await screen.findByText('Report received');

  expect(screen.queryByRole('button', { name: 'Block' })).toBeNull();
});
