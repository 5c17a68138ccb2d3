import { VoiceRecordScreen } from '../../../src/components/voice/VoiceRecordScreen';
import { buildMe, listBodies, renderScreen, stubApi } from '../../support';
import { VOCABULARY } from './builders';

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
