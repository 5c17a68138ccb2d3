import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Frames a form control with its `label`, a `counter` element, and its `error` or `hint`. */
export function Field({ label, counter, hint, error, style, children }) {
  useAnnouncement(error);
  return (
    <Stack gap="sm" style={style}>
      {(label || counter) && (
        <Inline wrap gap="xs" style={styles.labelRow}>
          <Text variant="label" style={styles.shrink}>
            {label}
          </Text>
          {counter}
        </Inline>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : (
        hint && <Text color="textMuted">{hint}</Text>
      )}
    </Stack>
  );
}

/** A field that shows a chosen `value` and opens a picker. */
export function SelectField({ label, value, placeholder, icon, hint, error, onPress, style }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}, ${value || placeholder}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, styles.select, error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} color="primaryText" />}
        <Text variant="bodyLarge" color={value ? 'text' : 'textMuted'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name="chevron-forward" color="textMuted" />
      </Touchable>
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryBorder}` },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  labelRow: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  select: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.sm },
  value: { flex: 1 },
});
