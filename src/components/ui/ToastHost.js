import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { success: 'checkmark-circle', info: 'notifications', error: 'alert-circle' };
// Below the header, so that a toast never covers Back.
const HEADER_CLEARANCE = 64;

function MessageToast({ isVisible, text1, hide, props: { tone, onPress } }) {
  if (!isVisible) return null;
  const style = [styles.toast, tone === 'error' && styles.error];
  const content = (
    <>
      <Icon name={ICONS[tone]} color="onPrimary" />
      <Text variant="label" color="onPrimary" style={styles.message}>
        {text1}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View testID="toast" style={style}>
        {content}
      </View>
    );
  }
  function handlePress() {
    hide();
    onPress();
  }
  return (
    <Touchable testID="toast" onPress={handlePress} style={style}>
      {content}
      <Icon name="chevron-forward" color="onPrimary" />
    </Touchable>
  );
}

const TOAST_CONFIG = { message: (params) => <MessageToast {...params} /> };

/** Shows toasts. A native modal covers the app's host, so it mounts its own. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="message" topOffset={top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: sizes.mainButton,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    ...shadows.card,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, minWidth: 0 },
});
