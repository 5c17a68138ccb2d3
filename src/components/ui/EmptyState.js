import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

const MAX_ILLUSTRATION_SIZE = 220;
const COMPACT_ILLUSTRATION_SIZE = 104;
const SHORT_SCREEN_HEIGHT = 640;
const ILLUSTRATION_HEIGHT_RATIO = 0.24;

/** `action` holds the props of its one `Button`. `isCompact` suits a section of a screen. */
export function EmptyState({
  illustration = 'tea',
  title,
  message,
  action,
  isCompact = false,
  style,
  children,
}) {
  const { height } = useWindowDimensions();
  const size =
    isCompact || height < SHORT_SCREEN_HEIGHT
      ? COMPACT_ILLUSTRATION_SIZE
      : Math.min(height * ILLUSTRATION_HEIGHT_RATIO, MAX_ILLUSTRATION_SIZE);
  return (
    <View style={[styles.state, style]}>
      <Illustration name={illustration} size={size} style={styles.illustration} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  illustration: { alignSelf: 'center', marginBottom: spacing.md },
  action: { marginTop: spacing.md },
});
