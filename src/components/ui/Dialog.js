import { useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';

/**
 * A centered card over the app: `artwork`, `title`, `message`, and `children`, which scroll above
 * the buttons in `footer`.
 * `onClose` answers Android's back button; `onClosed` runs once the dialog has left the screen.
 */
export function Dialog({
  isVisible,
  artwork,
  title,
  message,
  onClose,
  onClosed,
  footer,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const wasVisible = useRef(isVisible);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    // Android's Modal never calls onDismiss.
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) notifyClosed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <View
        style={[
          styles.backdrop,
          { paddingTop: top + spacing.md, paddingBottom: bottom + spacing.md },
        ]}
      >
        <View style={styles.card} onAccessibilityEscape={onClose}>
          <ScrollView
            contentContainerStyle={[styles.content, footer && styles.contentAboveFooter]}
            alwaysBounceVertical={false}
          >
            {artwork && <View style={styles.artwork}>{artwork}</View>}
            {title && (
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
            )}
            {message && (
              <Text color="textMuted" align="center" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.backdrop,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xl },
  footer: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
  artwork: { alignItems: 'center' },
  contentAboveFooter: { paddingBottom: spacing.sm },
  message: { marginBottom: spacing.sm },
});
