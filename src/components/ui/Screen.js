import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { Footer } from './Footer';
import { useBottomInset } from './hooks/useBottomInset';
import { OfflineBanner } from './OfflineBanner';

// Keeps a field's counter and error line visible under the caret.
const CARET_MARGIN = 72;

/**
 * The frame of every screen: safe areas, `header`, offline banner, content, and a `footer` that
 * stays above the keyboard. With `scroll` the content scrolls and has gutters; without it the
 * content fills the screen edge to edge, as a list needs.
 */
export function Screen({
  header,
  footer,
  scroll = false,
  isHeaderRaised = false,
  isFooterRaised = false,
  hasOfflineBanner = true,
  contentStyle,
  scrollRef,
  children,
  ...props
}) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so the footer's inset slides behind it.
  const keyboardOverlap = Math.max(bottomInset - spacing.md, 0);

  const topArea = (
    <View style={[{ paddingTop: top }, isHeaderRaised && styles.raisedHeader]}>
      {hasOfflineBanner && <OfflineBanner />}
      {header}
    </View>
  );
  const footerBar = footer && (
    <Footer
      isRaised={isFooterRaised}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </Footer>
  );

  if (!scroll) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-keyboardOverlap}
        style={styles.screen}
        {...props}
      >
        {topArea}
        <View style={[styles.fill, contentStyle]}>{children}</View>
        {footerBar}
      </KeyboardAvoidingView>
    );
  }

  const paddingBottom = spacing.gutter + (footer ? 0 : bottomInset);
  return (
    <View style={styles.screen} {...props}>
      {topArea}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footer ? footerHeight - keyboardOverlap : 0) + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>{footerBar}</KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  raisedHeader: { backgroundColor: colors.surface },
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
