import { limits } from '../../../utils/limits';
import { TICK_INTERVAL_MS } from '../audio/recorderController';

const { minSeconds, maxSeconds } = limits.voice;
const ENDING_SECONDS = 10;
// Longer than a pause for breath or thought.
const QUIET_TICK_COUNT = 4000 / TICK_INTERVAL_MS;
// About -44 dBFS.
const QUIET_PEAK = 25;

/** Returns the `{name, seconds}` of the line under the waveform, for the state of a `meter`. */
export function getRecordingHint({ phase, elapsedMs, peaks }) {
  if (phase === 'idle' || phase === 'starting') return { name: 'idle', seconds: minSeconds };
  const elapsedSeconds = Math.floor(elapsedMs / 1000);
  if (elapsedSeconds >= maxSeconds - ENDING_SECONDS) {
    return { name: 'ending', seconds: Math.max(maxSeconds - elapsedSeconds, 0) };
  }
  const recentPeaks = peaks.slice(-QUIET_TICK_COUNT);
  if (recentPeaks.length === QUIET_TICK_COUNT && Math.max(...recentPeaks) < QUIET_PEAK) {
    return { name: 'quiet' };
  }
  if (elapsedSeconds < minSeconds) return { name: 'short', seconds: minSeconds - elapsedSeconds };
  return { name: 'enough' };
}
