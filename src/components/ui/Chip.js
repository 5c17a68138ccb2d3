import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { ...tones, dashed: { color: 'textMuted' } };

/**
 * A pill. `tone` is a key of `tones`, or dashed. With `onPress` or `onRemove` it is a 56 pt
 * control; `isSelected` makes it a filter that is filled when selected.
 */
export function Chip({ label, icon, tone, isSelected, onPress, onRemove, style, ...props }) {
  const { t } = useTranslation();
  const isFilter = isSelected !== undefined;
  const resolvedTone = isSelected ? 'filled' : (tone ?? (isFilter ? 'surface' : 'neutral'));
  const { color, backgroundColor } = TONES[resolvedTone];
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {onRemove && <Icon name="close-circle" color={color} />}
    </>
  );

  if (!onPress && !onRemove) {
    return (
      <View style={[styles.chip, { backgroundColor }, style]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isFilter ? 'radio' : 'button'}
      aria-label={onRemove ? t('actions.remove', { label }) : label}
      aria-checked={isSelected}
      onPress={onRemove ?? onPress}
      style={[styles.chip, styles.control, styles[resolvedTone], { backgroundColor }, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  control: { gap: 6, paddingHorizontal: 18 },
  label: { flexShrink: 1 },
  surface: shadows.control,
  primary: { borderWidth: 1.5, borderColor: colors.primaryBorder },
  ideal: { borderWidth: 1.5, borderColor: colors.idealBorder },
  dashed: { borderWidth: 1.5, borderColor: colors.outline, borderStyle: 'dashed' },
});
