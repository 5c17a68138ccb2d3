import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { getAudioKey, stopPlayback, togglePlayback, usePlayback } from '../audio/playback';

/** The playback state of `audio`, which stops when the calling screen is left. */
export function usePlayer(audio) {
  const audioKey = getAudioKey(audio);
  const phase = usePlayback((state) => (state.audioKey === audioKey ? state.phase : 'idle'));
  const positionSec = usePlayback((state) => (state.audioKey === audioKey ? state.positionSec : 0));
  useFocusEffect(useCallback(() => () => stopPlayback(audioKey), [audioKey]));

  const displayedSeconds = phase === 'idle' ? audio.durationSec : positionSec;
  return {
    isLoading: phase === 'loading',
    isActive: phase === 'playing' || phase === 'loading',
    displayedSeconds,
    progress: displayedSeconds / audio.durationSec,
    toggle: () => togglePlayback(audio),
  };
}
