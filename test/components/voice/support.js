import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { VoiceRecordScreen } from '../../../src/components/voice/VoiceRecordScreen';
import { buildMe, renderScreen, stubApi } from '../../support';
import { VOCABULARY } from './builders';

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** Needs fake timers. */
export function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Renders the flow for a newcomer whose submitted recording is `recording`. */
export async function renderFlow({ recording = null, me, adapters } = {}) {
  const newcomer = buildMe({ status: 'onboarding', ...me });
  const requests = stubApi({
    'GET /me': newcomer,
    'GET /me/voice': { profile: null, recording },
    'GET /keywords': VOCABULARY,
  });
  const rendered = await renderScreen(VoiceRecordScreen, { me: newcomer, adapters });
  return { ...rendered, listBodies: (route) => listBodies(requests, route) };
}

export function listBodies(requests, route) {
  return requests.filter((request) => request.route === route).map(({ body }) => body);
}
