import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { queryClient } from '../../../src/api/queryClient';
import { VoicePlayer } from '../../../src/components/voice/VoicePlayer';
import { buildEmptyRoutes, pressButton, renderScreen } from '../../support';
import { fakeAudio } from '../../support/expoAudio';
import { buildAudio } from './builders';

async function playFirstOfTwo() {
  const rendered = await renderScreen(
    <>
      <VoicePlayer audio={buildAudio('first')} label="First" />
      <VoicePlayer audio={{ ...buildAudio('second'), durationSec: 20 }} label="Second" />
    </>,
    { routes: buildEmptyRoutes('Other') },
  );
  await pressButton('First');
  return { ...rendered, player: fakeAudio.players[0] };
}

test('plays the resolved URL', async () => {
  const { player } = await playFirstOfTwo();

  expect(player).toMatchObject({
    playing: true,
    source: { uri: 'https://api.doran.test/media/first/audio' },
  });
});

test('plays through the speaker, also in silent mode', async () => {
  await playFirstOfTwo();

  expect(fakeAudio.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

test('starting another player releases the first', async () => {
  const { player } = await playFirstOfTwo();

  await pressButton('Second');

  expect(fakeAudio.players.map(({ playing }) => playing)).toEqual([false, true]);
  expect(player.release).toHaveBeenCalled();
});

test('resumes the same player after a pause', async () => {
  await playFirstOfTwo();

  await pressButton('Pause');
  await pressButton('First');

  expect(fakeAudio.players.map(({ playing }) => playing)).toEqual([true]);
});

test('shows the position while playing and the duration after the end', async () => {
  const { player } = await playFirstOfTwo();

  act(() => player.emitStatus({ currentTime: 7 }));
  expect(screen.getByText('0:07')).toBeOnTheScreen();

  act(() => player.emitStatus({ didJustFinish: true }));
  expect(screen.getByText('0:48')).toBeOnTheScreen();
});

test('offers to play again after the system pauses it', async () => {
  const { player } = await playFirstOfTwo();

  act(player.pause);

  expect(screen.getByRole('button', { name: 'First' })).toBeOnTheScreen();
});

test('stops when another screen opens', async () => {
  const { player, navigation } = await playFirstOfTwo();

  await act(async () => navigation.navigate('Other'));

  expect(player.playing).toBe(false);
});

test('says so when the audio cannot be played', async () => {
  const { player } = await playFirstOfTwo();

  await act(async () => player.emitStatus({ error: 'HTTP 403' }));

  expect(screen.getByText("Couldn't play this. Please tap again.")).toBeOnTheScreen();
});

test('is released in the background, so that it does not resume by itself', async () => {
  const { player } = await playFirstOfTwo();

  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(player.remove).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

test('keeps the iOS audio session active for a recording that follows', async () => {
  const { player } = await playFirstOfTwo();

  expect(player.options.keepAudioSessionActive).toBe(true);
});

test('an expired URL is renewed and played without another press', async () => {
  function CachedPlayer() {
    const queryFn = () => ({ ...buildAudio('first'), url: '/media/renewed' });
    return <VoicePlayer audio={useQuery({ queryKey: ['audio'], queryFn }).data} label="First" />;
  }
  queryClient.setQueryData(['audio'], buildAudio('first'));
  await renderScreen(CachedPlayer);
  await pressButton('First');

  await act(async () => fakeAudio.players[0].emitStatus({ error: 'HTTP 403' }));

  expect(fakeAudio.players[1]).toMatchObject({
    playing: true,
    source: { uri: 'https://api.doran.test/media/renewed' },
  });
});
