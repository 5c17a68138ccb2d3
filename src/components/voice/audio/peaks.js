/** Returns `count` evenly spaced samples of `peaks`. Averaging would flatten speech into a block. */
export function resamplePeaks(peaks, count) {
  return Array.from(
    { length: count },
    (_, index) => peaks[Math.floor(((index + 0.5) * peaks.length) / count)] ?? 0,
  );
}

const SILENCE_DB = -55;
const LOUD_SPEECH_DB = -10;

/** Converts a level in dBFS to a waveform height from 0 to 100. */
export function convertDecibelsToPeak(decibels) {
  const fraction = (decibels - SILENCE_DB) / (LOUD_SPEECH_DB - SILENCE_DB);
  return Math.round(100 * Math.min(Math.max(fraction, 0), 1));
}
