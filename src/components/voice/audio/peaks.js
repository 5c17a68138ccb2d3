/** Returns `count` heights that span `peaks`; each is the highest of the peaks that it covers. */
export function resamplePeaks(peaks, count) {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * peaks.length) / count);
    const end = Math.max(Math.floor(((index + 1) * peaks.length) / count), start + 1);
    return Math.max(0, ...peaks.slice(start, end));
  });
}

const SILENCE_DB = -55;
const LOUD_SPEECH_DB = -10;

/** Converts a level in dBFS to a waveform height from 0 to 100. */
export function convertDecibelsToPeak(decibels) {
  const fraction = (decibels - SILENCE_DB) / (LOUD_SPEECH_DB - SILENCE_DB);
  return Math.round(100 * Math.min(Math.max(fraction, 0), 1));
}
