import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';

/**
 * iOS silently drops a Modal while another view controller, such as the photo picker or the
 * viewer, is presented. A window overlay appears above any of them.
 */
function IosLayer({ children }) {
  return (
    <FullWindowOverlay>
      <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

/** Android stacks each Modal, a window of its own, above the earlier ones. */
function ModalLayer({ title, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

const Layer = Platform.OS === 'ios' ? IosLayer : ModalLayer;

/**
 * A centered card over the app: `artwork`, `title`, `message`, and `children`, which scroll above
 * the buttons in `footer`. `onClose` answers Android's back button and VoiceOver's escape gesture.
 * Mount it to open it.
 */
export function Dialog({ artwork, title, message, onClose, footer, children }) {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Layer title={title} onClose={onClose}>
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
    </Layer>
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
