import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { spacing } from '../../../theme';
import { formatDuration } from '../../../utils/dates';
import { limits } from '../../../utils/limits';
import { Icon, Inline, Text, useIsShortScreen } from '../../ui';
import { RecordingTimer } from '../RecordingTimer';
import { LiveWaveform } from '../Waveform';
import { RecordButton } from './RecordButton';
import { getRecordingHint } from './recordingHint';

const HINT_APPEARANCES = {
  idle: { color: 'textMuted' },
  short: { color: 'textMuted' },
  enough: { color: 'success', icon: 'checkmark-circle' },
  quiet: { color: 'warning', icon: 'volume-low' },
  ending: { color: 'warning', icon: 'time' },
};

// Nothing here is announced: the screen reader's voice would end up in the recording.
function Hint({ meter }) {
  const { t } = useTranslation('voice');
  const { name, seconds } = useStore(meter, useShallow(getRecordingHint));
  const { color, icon } = HINT_APPEARANCES[name];
  return (
    <Text variant="label" color={color} align="center">
      {icon && <Icon name={icon} size={20} color={color} />}
      {icon && ' '}
      {t(`record.hints.${name}`, { seconds })}
    </Text>
  );
}

/** The timer, live waveform, hint and microphone button. Only these parts follow the ticks. */
export function RecorderPanel({ recorder, onStart }) {
  const isShortScreen = useIsShortScreen();
  const { phase, meter } = recorder;
  const isRecording = phase === 'recording' || phase === 'stopping';

  const time = (
    <Inline wrap style={styles.time}>
      <RecordingTimer
        meter={meter}
        variant={isShortScreen ? 'heading' : 'display'}
        isScalable={false}
      />
      <Text color="textMuted" isScalable={false}>
        / {formatDuration(limits.voice.maxSeconds)}
      </Text>
    </Inline>
  );
  const button = (
    <RecordButton
      meter={meter}
      size={isShortScreen ? 120 : 148}
      isRecording={isRecording}
      isBusy={phase === 'starting' || phase === 'stopping'}
      onPress={isRecording ? recorder.stop : onStart}
    />
  );

  if (isShortScreen) {
    return (
      <View>
        <Hint meter={meter} />
        <Inline gap="xs">
          <View style={styles.fill}>
            {time}
            <LiveWaveform meter={meter} height={40} />
          </View>
          {button}
        </Inline>
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      {time}
      <LiveWaveform meter={meter} height={56} barWidth={5} />
      <Hint meter={meter} />
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, marginTop: -spacing.md },
  fill: { flex: 1 },
  time: { alignItems: 'baseline', justifyContent: 'center', rowGap: 0 },
});
