import { onlineManager } from '@tanstack/react-query';
import { createAudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { resolveUrl } from '../../../api/client';
import { fetchRenewedUrl } from '../../../api/mediaUrls';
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
  const isUnreachable = session?.audio.url && !onlineManager.isOnline();
  stopPlayback();
  showErrorToast(new AppError(isUnreachable ? 'no_connection' : 'playback_failed'));
}

/** The signed URL may have expired, so server audio restarts once with a renewed one. */
async function retryWithRenewedUrl() {
  const failedSession = session;
  const { audio, isRetry } = failedSession;
  if (isRetry || !audio.url || !onlineManager.isOnline()) return handleFailure();
  failedSession.hasFailed = true;
  const url = await fetchRenewedUrl(audio);
  if (session !== failedSession) return;
  if (!url) return handleFailure();
  if (usePlayback.getState().phase === 'paused') return stopPlayback();
  await startSession({ ...audio, url }, { isRetry: true });
}

function handleStatus({ error, didJustFinish, playing, isBuffering, currentTime }) {
  if (session.hasFailed) return;
  if (error) return retryWithRenewedUrl();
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

function startSession(audio, { isRetry }) {
  stopPlayback();
  const source = { uri: audio.url ? resolveUrl(audio.url) : audio.uri };
  const player = createAudioPlayer(source, PLAYER_OPTIONS);
  const subscriptions = [
    player.addListener('playbackStatusUpdate', handleStatus),
    AppState.addEventListener('change', handleAppState),
  ];
  session = { audio, isRetry, player, subscriptions };
  usePlayback.setState({ audioKey: getAudioKey(audio) });
  return playCurrentSession();
}

/** Plays `audio` and stops any other, or pauses it if it is playing. */
export async function togglePlayback(audio) {
  const { audioKey, phase } = usePlayback.getState();
  if (audioKey !== getAudioKey(audio)) {
    await startSession(audio, { isRetry: false });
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
