import { failRequests, getButton, goOffline, holdRequests } from '../../support';
import { createSilenceFile, recordFor, startRecording, waitForTimer } from '../../support/voice';

const INTRODUCTION =
  '주말마다 산에 다니고 텃밭도 가꿔요. 트로트를 좋아하고요. 잘 웃는 분과 같이 여행 다니고 싶어요.';
const LONG_INTRODUCTION =
  '안녕하세요. 불광동에서 삼십 년 넘게 살았어요. 아침마다 북한산 둘레길을 걷고 복지관에서 탁구도 쳐요. ' +
  '요즘은 분재를 배우고 있고 요리하는 것도 좋아해요. 주일에는 성당에 나가요. 술은 입에도 못 대요. ' +
  '다정하고 유머 있는 분이면 좋겠어요. 같이 여행 다니면서 말벗이 되어 주실 분을 찾아요.';

async function openStage({ createMember, openApp }, stage, options) {
  const member = await createMember({ stage });
  return openApp({ member, ...options });
}

async function openRecording({ createMember, runScenario, openApp }, scenario, values) {
  const member = await createMember({ stage: 'analyzing' });
  await runScenario(`voice.${scenario}`, { userId: member.id, ...values });
  return openApp({ member });
}

function captureFailure(values, continueScene) {
  return async (fixtures) => {
    const page = await openRecording(fixtures, 'update_recording', { state: 'failed', ...values });
    await getButton(page, 'Re-record').waitFor();
    await fixtures.capture(page);
    await continueScene?.(page, fixtures.capture);
  };
}

async function openReview(fixtures, transcript) {
  const page = await openRecording(fixtures, 'set_transcript', { transcript });
  await getButton(page, 'Confirm').waitFor();
  return page;
}

export default {
  loading: async (fixtures) => {
    const beforeLoad = (page) => holdRequests(page, '/me/voice');
    const page = await openStage(fixtures, 'voice_record', { beforeLoad });
    await page.getByRole('img', { name: /Step 2/ }).waitFor();
    await fixtures.capture(page);
  },
  error: async (fixtures) => {
    const beforeLoad = (page) => failRequests(page, '/me/voice');
    const page = await openStage(fixtures, 'voice_record', { beforeLoad });
    await getButton(page, 'Try again').waitFor();
    await fixtures.capture(page);
  },
  record: async (fixtures) => {
    const page = await openStage(fixtures, 'voice_record');
    await getButton(page, 'Record').waitFor();
    await fixtures.capture(page);
    await getButton(page, 'Record').click();
    await fixtures.capture(page, 'consent');
    await getButton(page, 'Agree and record').click();
    await waitForTimer(page, 15);
    await fixtures.capture(page, 'speaking');
    await getButton(page, 'Stop').click();
    await fixtures.capture(page, 'stopped');
    const restoreUploads = await failRequests(page, '/media');
    await getButton(page, 'Submit').click();
    await page.getByText('Your recording is kept').waitFor();
    await fixtures.capture(page, 'upload-failed');
    await restoreUploads();
    await holdRequests(page, '/me/voice/recording');
    await getButton(page, 'Submit').click();
    await fixtures.capture(page, 'uploading');
  },
  quiet: async (fixtures) => {
    const page = await openStage(fixtures, 'voice_record', { microphoneFile: createSilenceFile() });
    await startRecording(page);
    await page.getByText('Too quiet').waitFor();
    await fixtures.capture(page);
  },
  'too-short': async (fixtures) => {
    const page = await openStage(fixtures, 'voice_record');
    await recordFor(page, { seconds: 6 });
    await fixtures.capture(page);
  },
  'microphone-denied': async (fixtures) => {
    const page = await openStage(fixtures, 'voice_record', { permissions: [] });
    await getButton(page, 'Open settings').waitFor();
    await fixtures.capture(page);
  },
  analyzing: async (fixtures) => {
    const page = await openRecording(fixtures, 'update_recording', { stage: 'transcribing' });
    await page.getByText('Writing it down').waitFor();
    await fixtures.capture(page);
  },
  'failed-silence': captureFailure({ failureReason: 'no_speech' }),
  'failed-server': captureFailure({ failureReason: 'unavailable' }),
  'failed-twice': captureFailure(
    { failureReason: 'not_understood', hasSpeech: true, failureCount: 2 },
    async (page, capture) => {
      await getButton(page, 'Pick keywords myself').click();
      await capture(page, 'picking');
    },
  ),
  review: async (fixtures) => {
    const page = await openReview(fixtures, INTRODUCTION);
    await fixtures.capture(page);
    await getButton(page, 'Remove Trot music').click();
    await fixtures.capture(page, 'undo');
    await getButton(page, 'Move to “Hoping to meet”').click();
    await fixtures.capture(page, 'move');
    await getButton(page, 'Close').click();
    await getButton(page, 'Preview my card').click();
    await fixtures.capture(page, 'card');
    await getButton(page, 'Close').click();
    await goOffline(page);
    await fixtures.capture(page, 'offline');
  },
  'review-long': async (fixtures) => {
    await fixtures.capture(await openReview(fixtures, LONG_INTRODUCTION));
  },
  'review-no-ideal': async (fixtures) => {
    const page = await openReview(fixtures, '낚시를 좋아해요.');
    await getButton(page, 'Add Kind').waitFor();
    await fixtures.capture(page);
  },
  picker: async (fixtures) => {
    const page = await openReview(fixtures, INTRODUCTION);
    await getButton(page, 'Add to “Hoping to meet”').click();
    await page.getByRole('checkbox', { name: 'Kind' }).click();
    await fixtures.capture(page);
    await page.getByLabel('Search keywords').fill('우주');
    await fixtures.capture(page, 'no-results');
  },
  rerecord: async (fixtures) => {
    const page = await openStage(fixtures, 'active', { route: 'VoiceRecord' });
    await getButton(page, 'Record').waitFor();
    await fixtures.capture(page);
  },
  edit: async (fixtures) => {
    const page = await openStage(fixtures, 'active', { route: 'KeywordEdit' });
    await getButton(page, 'Remove Cooking').click();
    await fixtures.capture(page);
  },
};
