import { createAudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { resolveUrl } from '../../../api/client';
import { renewMediaUrls } from '../../../api/media';
import { AppError } from '../../../utils/AppError';
import { showErrorToast } from '../../ui/toast';
import { enterPlaybackMode } from './audioMode';

// Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause, which ends a
// recording or another player that has just started.
const PLAYER_OPTIONS = { updateInterval: 200, keepAudioSessionActive: true };
const IDLE = { audioKey: null, phase: 'idle', positionSec: 0 };

/** The app's one playback. `phase` is idle, loading, playing or paused. */
export const usePlayback = create(() => IDLE);

let session = null;

/** Identifies server audio by its id, since signed URLs change, and local audio by its `uri`. */
export function getAudioKey(audio) {
  return audio.id ?? audio.uri;
}

function handleFailure() {
  stopPlayback();
  showErrorToast(new AppError('playback_failed'));
  // The signed URL may have expired.
  renewMediaUrls();
}

function handleStatus({ error, didJustFinish, playing, isBuffering, currentTime }) {
  if (error) return handleFailure();
  if (didJustFinish) return stopPlayback();
  // A call or unplugged earphones pause the player without a press.
  const isWaiting = isBuffering || usePlayback.getState().phase === 'loading';
  const stoppedPhase = isWaiting ? 'loading' : 'paused';
  usePlayback.setState({ phase: playing ? 'playing' : stoppedPhase, positionSec: currentTime });
}

/** expo-audio would resume the voice, unasked, when the app returns to the foreground. */
function handleAppState(state) {
  if (state === 'background') stopPlayback();
}

async function playCurrentSession() {
  const startedSession = session;
  usePlayback.setState({ phase: 'loading' });
  try {
    await enterPlaybackMode();
    if (session === startedSession && usePlayback.getState().phase === 'loading') {
      session.player.play();
    }
  } catch {
    handleFailure();
  }
}

/** Plays `audio` in place of any other, or pauses it if it is playing. */
export async function togglePlayback(audio) {
  const { audioKey, phase } = usePlayback.getState();
  if (audioKey !== getAudioKey(audio)) {
    stopPlayback();
    const source = { uri: audio.url ? resolveUrl(audio.url) : audio.uri };
    const player = createAudioPlayer(source, PLAYER_OPTIONS);
    const subscriptions = [
      player.addListener('playbackStatusUpdate', handleStatus),
      AppState.addEventListener('change', handleAppState),
    ];
    session = { player, subscriptions };
    usePlayback.setState({ audioKey: getAudioKey(audio) });
    await playCurrentSession();
  } else if (phase === 'paused') {
    await playCurrentSession();
  } else {
    usePlayback.setState({ phase: 'paused' });
    session.player.pause();
  }
}

/** Ends the playback and frees its player. With `audioKey`, only if that audio is the one. */
export function stopPlayback(audioKey) {
  if (!session || (audioKey && audioKey !== usePlayback.getState().audioKey)) return;
  const { player, subscriptions } = session;
  session = null;
  subscriptions.forEach((subscription) => subscription.remove());
  player.pause();
  // On Android, release alone leaves the player in the list that the module resumes.
  player.remove();
  player.release();
  usePlayback.setState(IDLE);
}
