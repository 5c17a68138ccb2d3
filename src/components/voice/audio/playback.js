import { createAudioPlayer } from 'expo-audio';
import { create } from 'zustand';

import { resolveUrl } from '../../../api/client';
import { renewMediaUrls } from '../../../api/media';
import { AppError } from '../../../utils/AppError';
import { showErrorToast } from '../../ui/toast';
import { enterPlaybackMode } from './audioMode';

const UPDATE_INTERVAL_MS = 200;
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
    const player = createAudioPlayer(source, { updateInterval: UPDATE_INTERVAL_MS });
    session = { player, subscription: player.addListener('playbackStatusUpdate', handleStatus) };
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
  const { player, subscription } = session;
  session = null;
  subscription.remove();
  player.pause();
  player.release();
  usePlayback.setState(IDLE);
}
