import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../context/adapters';
import { colors, radii, spacing } from '../../theme';
import { Button } from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useHardwareBack } from './hooks/useHardwareBack';
import { InputContext } from './Input';
import { registerOpenSheet } from './SheetUnderlay';
import { Inline } from './Stack';
import { Text } from './Text';

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

/**
 * A bottom sheet as tall as its scrolling content. Close, Android's back button, a swipe and the
 * backdrop call `onClose`. `isDismissible={false}` turns off the last two, so that `onClose` can
 * ask before typed text is lost.
 */
export function Sheet({ isVisible, title, isDismissible = true, onClose, children }) {
  const { t } = useTranslation();
  const { SheetTextInput } = useAdapters();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const modalRef = useRef(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (isVisible === isPresented.current) return;
    isPresented.current = isVisible;
    if (isVisible) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [isVisible]);

  // The library dismisses a sheet that unmounts, which must not call `onClose` again.
  useEffect(
    () => () => {
      isPresented.current = false;
    },
    [],
  );

  useEffect(() => (isVisible ? registerOpenSheet() : undefined), [isVisible]);
  useAnnouncement(isVisible ? title : null);

  useHardwareBack({ isEnabled: isVisible, onBack: onClose });

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      topInset={top}
      // After a window resize the library cannot move a sheet to the very top of its container.
      maxDynamicContentSize={height - top - spacing.md}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backgroundComponent={Background}
      backdropComponent={isDismissible ? DismissingBackdrop : StaticBackdrop}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        testID="sheet"
        role="dialog"
        aria-label={title}
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: bottom + spacing.lg }}
      >
        <Inline>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <Button label={t('actions.close')} variant="neutral" size="pill" onPress={onClose} />
        </Inline>
        <InputContext value={{ Component: SheetTextInput }}>{children}</InputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function DismissingBackdrop(props) {
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole="none"
      {...props}
      style={[props.style, styles.backdrop]}
    />
  );
}

function StaticBackdrop(props) {
  return <DismissingBackdrop pressBehavior="none" {...props} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  content: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
});
