import { setAudioModeAsync } from 'expo-audio';

// Speech must be audible with the silent switch on, and must not mix with another app's audio.
const SHARED_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };

export function enterRecordingMode() {
  return setAudioModeAsync({ ...SHARED_MODE, allowsRecording: true });
}

/** While recording is allowed, iOS plays more quietly, and at call quality over Bluetooth. */
export function enterPlaybackMode() {
  return setAudioModeAsync({ ...SHARED_MODE, allowsRecording: false });
}
