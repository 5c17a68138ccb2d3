import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatDuration } from '../../utils/dates';
import { Text } from '../ui';

/** The elapsed time of a recorder's `meter`. Other props go to `Text`. */
export function RecordingTimer({ meter, style, ...props }) {
  const seconds = useStore(meter, ({ elapsedMs }) => Math.floor(elapsedMs / 1000));
  return (
    <Text role="timer" style={[styles.digits, style]} {...props}>
      {formatDuration(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
