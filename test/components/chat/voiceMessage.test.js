import { fireEventAsync, screen } from '@testing-library/react-native';
import { Composer } from '../../../src/components/chat/composer/Composer';
import { outboxStore } from '../../../src/realtime/outbox';
import { advanceSeconds, pressButton, renderScreen } from '../../support';
import { fakeAudio } from '../../support/expoAudio';

const FILE_URI = 'file:///cache/recording-1.m4a';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function recordFor(seconds) {
  const { adapters } = await renderScreen(<Composer channelId="channel-1" />);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Speak' }));
  await advanceSeconds(seconds);
  return adapters.localFiles;
}

async function interruptRecording() {
  fakeAudio.recorder.pause();
  await advanceSeconds(1);
}

test('a recording that is too short to send is deleted', async () => {
  const { deleteFile } = await recordFor(0.3);

  await pressButton('Send voice');

  expect(deleteFile).toHaveBeenCalledWith(FILE_URI);
});

test('an interrupted recording that the member declines to send is deleted', async () => {
  const { deleteFile } = await recordFor(5);
  await interruptRecording();

  await pressButton('Cancel');

  expect(deleteFile).toHaveBeenCalledWith(FILE_URI);
});

test('an interrupted recording is queued once the member confirms', async () => {
  await recordFor(5);
  await interruptRecording();

  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Send' }).at(-1));

  expect(outboxStore.getState().messages).toMatchObject([{ audio: { uri: FILE_URI } }]);
});
