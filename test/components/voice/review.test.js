import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { KeywordEditScreen } from '../../../src/components/voice/KeywordEditScreen';
import { buildMe, listBodies, pressButton, refuseWith, renderScreen, stubApi } from '../../support';
import {
  buildAudio,
  buildKeyword,
  buildRecording,
  buildUnanalyzedRecording,
  VOCABULARY,
} from './builders';
import { renderFlow } from './support';

const CONFIRM_ROUTE = 'POST /me/voice/recording/confirm';
const PROFILE = { audio: buildAudio(), selfKeywords: [buildKeyword('hiking')], idealKeywords: [] };
const LIVE_STATE = { profile: PROFILE, recording: null };

const listHighlights = (side) =>
  screen.queryAllByTestId(`highlight-${side}`).map((element) => element.children.join(''));

async function renderReview(recording = buildRecording()) {
  const flow = await renderFlow({ recording });
  stubApi({ [CONFIRM_ROUTE]: LIVE_STATE, 'GET /me': buildMe() });

  async function confirmKeywords() {
    await pressButton('Confirm');
    await waitFor(() => expect(flow.queryClient.getQueryData(['me']).status).toBe('active'));
    return flow.listBodies(CONFIRM_ROUTE).at(-1);
  }
  return { ...flow, confirmKeywords };
}

describe('analysis', () => {
  const runningRecording = buildUnanalyzedRecording({ state: 'analyzing', stage: 'transcribing' });

  test('shows the stage that the server reports', async () => {
    await renderFlow({ recording: runningRecording });

    expect(await screen.findByLabelText('Writing it down, in progress')).toBeOnTheScreen();
  });

  test('moves on by itself', async () => {
    await renderFlow({ recording: runningRecording });
    await screen.findByText('Analyzing your introduction');

    stubApi({ 'GET /me/voice': { profile: null, recording: buildRecording() } });

    expect(await screen.findByText('What we heard', {}, { timeout: 9000 })).toBeVisible();
  });

  test('a first failure asks for another recording only', async () => {
    const recording = buildUnanalyzedRecording({ state: 'failed', failureReason: 'no_speech' });

    await renderFlow({ recording });

    expect(await screen.findByText("Couldn't understand, please try again")).toBeOnTheScreen();
    expect(screen.queryByText('Pick keywords myself')).toBeNull();
  });

  test('a server fault is retried with the same recording', async () => {
    const recording = buildUnanalyzedRecording({ state: 'failed', failureReason: 'unavailable' });
    const flow = await renderFlow({ recording });
    stubApi({ 'POST /me/voice/recording': { profile: null, recording: buildRecording() } });

    await pressButton('Try again');

    await screen.findByText('What we heard');
    expect(flow.listBodies('POST /me/voice/recording')).toMatchObject([{ audioId: 'audio-1' }]);
  });

  test('after repeated failures the member picks keywords', async () => {
    const failure = { state: 'failed', failureReason: 'not_understood', canPickKeywords: true };
    const { confirmKeywords } = await renderReview(buildUnanalyzedRecording(failure));

    await pressButton('Pick keywords myself');
    await pressButton('Add to “About me”');
    await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Fishing' }));
    await pressButton('Done');

    expect(await confirmKeywords()).toMatchObject({ selfKeywords: ['fishing'] });
  });
});

describe('review', () => {
  test('Confirm sends the remaining keywords', async () => {
    const { confirmKeywords } = await renderReview();

    await pressButton('Remove Cooking');

    expect(await confirmKeywords()).toEqual({
      audioId: 'audio-1',
      selfKeywords: ['hiking'],
      idealKeywords: ['kind'],
    });
  });

  test('a removed keyword loses its highlight', async () => {
    await renderReview();

    await pressButton('Remove Cooking');

    expect([listHighlights('self'), listHighlights('ideal')]).toEqual([
      ['climb mountains'],
      ['warm'],
    ]);
  });

  test('Undo restores removed keywords in their order', async () => {
    const { confirmKeywords } = await renderReview();
    await pressButton('Remove Hiking');
    await pressButton('Remove Cooking');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(await confirmKeywords()).toMatchObject({ selfKeywords: ['hiking', 'cooking'] });
  });

  test('a keyword moves to the other side', async () => {
    await renderReview();

    await pressButton('Move to “Hoping to meet”');
    await fireEventAsync.press(await screen.findByLabelText('Cooking'));

    const idealSection = within(screen.getByLabelText('Hoping to meet'));
    expect(await idealSection.findByText('Cooking')).toBeOnTheScreen();
  });

  test('Confirm needs one self keyword', async () => {
    await renderReview();

    await pressButton('Remove Hiking');
    await pressButton('Remove Cooking');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
    expect(screen.getByText('You need at least one keyword about you.')).toBeOnTheScreen();
  });

  test('suggestions are offered when nothing was said about the ideal', async () => {
    const keywords = buildRecording().keywords.filter(({ side }) => side === 'self');
    const { confirmKeywords } = await renderReview(buildRecording({ keywords }));
    await screen.findByText(/We didn't hear who you hope to meet/);

    await pressButton('Add Honest');

    expect(await confirmKeywords()).toMatchObject({ idealKeywords: ['honest'] });
  });

  test('a failed confirmation keeps the edits', async () => {
    await renderReview();
    stubApi({ [CONFIRM_ROUTE]: refuseWith(500, 'server_error') });
    await pressButton('Remove Cooking');

    await pressButton('Confirm');

    expect(await screen.findByText(/Doran is having trouble/)).toBeOnTheScreen();
    expect(screen.queryByText('Cooking')).toBeNull();
  });

  test('Back from Re-record returns to the edited keywords', async () => {
    await renderReview();
    await pressButton('Remove Cooking');

    await pressButton('Re-record');
    await pressButton('Back');

    expect(screen.getByText('Hiking')).toBeOnTheScreen();
    expect(screen.queryByText('Cooking')).toBeNull();
  });
});

test('KeywordEdit saves the changed keywords and closes', async () => {
  const requests = stubApi({
    'GET /me': buildMe(),
    'GET /me/voice': LIVE_STATE,
    'GET /keywords': VOCABULARY,
    'PUT /me/voice/keywords': LIVE_STATE,
  });
  const routes = [{ name: 'KeywordEdit', component: KeywordEditScreen }];
  const { navigation } = await renderScreen(() => null, { routes });
  await waitFor(() => navigation.navigate('KeywordEdit'));

  await pressButton('Add Kind');
  await pressButton('Save');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Subject'));
  expect(listBodies(requests, 'PUT /me/voice/keywords')).toEqual([
    { selfKeywords: ['hiking'], idealKeywords: ['kind'] },
  ]);
});
