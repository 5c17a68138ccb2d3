/** Replaces expo-audio, whose import needs its native part. Tests drive it through `fakeAudio`. */
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function createFakeRecorder() {
  let fileCount = 0;
  let startTime;
  let pauseTime;
  const recorder = {
    uri: null,
    isRecording: false,
    /** The level in dBFS that the microphone hears. */
    metering: -20,
    prepareToRecordAsync: jest.fn(async () => {
      fileCount += 1;
      recorder.uri = `file:///cache/recording-${fileCount}.m4a`;
    }),
    record: jest.fn(() => {
      startTime = Date.now();
      recorder.isRecording = true;
    }),
    pause() {
      pauseTime = Date.now();
      recorder.isRecording = false;
    },
    stop: jest.fn(async () => {
      // As on a phone, the duration is 0 after a stop.
      pauseTime = startTime;
      recorder.isRecording = false;
    }),
    getStatus: () => ({
      isRecording: recorder.isRecording,
      durationMillis: (recorder.isRecording ? Date.now() : pauseTime) - startTime,
      metering: recorder.metering,
    }),
  };
  return recorder;
}

export const fakeAudio = {
  reset() {
    Object.assign(this, { permission: GRANTED, mode: {}, players: [] });
    this.recorder = createFakeRecorder();
    this.requestPermission = jest.fn(async () => this.permission);
  },
  /** As on a phone after an unmount, every later use of the recorder throws. */
  releaseRecorder() {
    for (const name of Object.keys(this.recorder)) {
      Object.defineProperty(this.recorder, name, {
        get() {
          throw new Error(`Cannot read ${name} of a released recorder`);
        },
      });
    }
  },
  denyPermission({ canAskAgain = false } = {}) {
    this.permission = { status: 'denied', granted: false, canAskAgain };
  },
  grantPermission() {
    this.permission = GRANTED;
  },
};
fakeAudio.reset();

export const RecordingPresets = { HIGH_QUALITY: {} };
export const useAudioRecorder = () => fakeAudio.recorder;
export const getRecordingPermissionsAsync = async () => fakeAudio.permission;
export const requestRecordingPermissionsAsync = () => fakeAudio.requestPermission();

export async function setAudioModeAsync(mode) {
  fakeAudio.mode = mode;
}

export function createAudioPlayer(source, options) {
  let listener;
  const player = {
    source,
    options,
    playing: false,
    emitStatus: (status) => listener?.({ currentTime: 0, playing: player.playing, ...status }),
    addListener(eventName, newListener) {
      listener = newListener;
      return { remove: () => (listener = undefined) };
    },
    play() {
      player.playing = true;
      player.emitStatus();
    },
    pause() {
      player.playing = false;
      player.emitStatus();
    },
    remove: jest.fn(),
    release: jest.fn(),
  };
  fakeAudio.players.push(player);
  return player;
}
