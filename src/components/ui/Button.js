import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connection';
import { colors, radii, shadows, sizes, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ...tones.filled, ...shadows.primary },
  secondary: tones.primary,
  surface: { ...tones.surface, ...shadows.control },
  neutral: tones.neutral,
  plain: { color: 'primaryText' },
  mutedPlain: { color: 'textMuted' },
  danger: { color: 'onPrimary', backgroundColor: colors.danger },
  kakao: { color: 'onKakao', backgroundColor: colors.kakao, borderRadius: 12 },
};
const FILLED_VARIANTS = ['primary', 'danger', 'kakao'];

function getAppearance(variant, isDisabled) {
  if (!isDisabled) return VARIANTS[variant];
  return { color: 'textMuted', backgroundColor: VARIANTS[variant].backgroundColor && colors.track };
}

/**
 * `size`: large (64 pt), medium (56 pt) or pill (56 pt, as wide as its label). With
 * `requiresConnection` the button is disabled offline and says "No connection".
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled = false,
  requiresConnection = false,
  onPress,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const lacksConnection = !useIsOnline() && requiresConnection;
  const { color, ...surface } = getAppearance(variant, disabled || lacksConnection);
  const isFilled = FILLED_VARIANTS.includes(variant);
  // A large button has room for the words; a smaller one shows the banner's icon.
  const offlineIcon = size === 'large' ? null : 'cloud-offline-outline';
  const iconName = lacksConnection ? offlineIcon : icon;

  function handlePress() {
    if (isFilled) Haptics.selectionAsync();
    onPress?.();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={lacksConnection ? t('status.noConnection') : undefined}
      disabled={disabled || lacksConnection || isLoading}
      onPress={handlePress}
      style={[styles.button, styles[size], surface, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && iconName && <Icon name={iconName} color={color} />}
      <View style={styles.labels}>
        <Text variant={size === 'large' ? 'subheading' : 'label'} color={color} align="center">
          {label}
        </Text>
        {lacksConnection && size === 'large' && (
          <Text color={color} align="center">
            {t('status.noConnection')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.mainButton },
  medium: { paddingHorizontal: spacing.md },
  pill: { borderRadius: radii.full, gap: spacing.xs, maxWidth: '100%' },
  labels: { flexShrink: 1 },
});
