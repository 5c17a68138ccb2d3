import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Field, fieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Choice({ option, isSelected, isList, onPress }) {
  const color = isSelected ? 'primaryText' : 'text';
  const listIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  const icon = isList ? listIcon : option.icon;
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      disabled={option.disabled}
      onPress={onPress}
      style={[
        fieldStyles.box,
        styles.choice,
        !isList && styles.rowChoice,
        isSelected && styles.selected,
        option.disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} color={isSelected ? color : 'textMuted'} />}
      <View style={styles.labels}>
        <Text variant="label" color={option.disabled ? 'textMuted' : color}>
          {option.label}
        </Text>
        {option.description && <Text color="textMuted">{option.description}</Text>}
      </View>
      {isSelected && !isList && (
        <View style={styles.mark}>
          <Icon name="checkmark" size={18} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

/**
 * One choice among `options` (`{value, label, icon, description, disabled}`). `layout` is row
 * (wraps) or list.
 */
export function ChoiceGroup({
  label,
  options,
  value,
  onChange,
  layout = 'row',
  hint,
  error,
  style,
}) {
  const isList = layout === 'list';
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View role="radiogroup" aria-label={label} style={[styles.group, !isList && styles.row]}>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            option={option}
            isList={isList}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowChoice: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  disabled: { borderColor: colors.neutral, backgroundColor: colors.neutral },
  // Outside the flow, so that a selection changes no width.
  mark: {
    position: 'absolute',
    top: -6,
    right: -4,
    padding: 4,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  labels: { flexShrink: 1 },
});
