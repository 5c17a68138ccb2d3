import { Children, Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connection';
import { colors, radii, spacing } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A list row: `icon` or `leading`, `label`, `description`, `value`, then `accessory`, which is a
 * chevron by default when the row has `onPress`.
 */
export function Row({
  icon,
  leading,
  label,
  description,
  value,
  accessory,
  isDestructive = false,
  requiresConnection = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const lacksConnection = !useIsOnline() && requiresConnection;
  const isDisabled = disabled || lacksConnection;
  const detail = lacksConnection ? t('status.noConnection') : description;
  const activeColor = isDestructive ? 'danger' : 'text';
  const activeTone = isDestructive ? 'danger' : 'primary';
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDisabled ? 'neutral' : activeTone} /> : leading}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <Text
            variant="label"
            color={isDisabled ? 'textMuted' : activeColor}
            style={styles.shrink}
          >
            {label}
          </Text>
          {Boolean(value) && (
            <Text color="textMuted" style={styles.shrink}>
              {value}
            </Text>
          )}
        </View>
        {Boolean(detail) && <Text color="textMuted">{detail}</Text>}
      </View>
      {accessory === undefined && onPress ? (
        <Icon name="chevron-forward" color="outline" />
      ) : (
        accessory
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

/** A row that is one switch; the whole row is its target. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb}>
        {isOn && <Icon name="checkmark" size={20} color="primary" />}
      </View>
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      accessory={toggle}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

/** A row that is one checkbox. */
export function CheckboxRow({ isChecked, onChange, ...props }) {
  const mark = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={34}
      color={isChecked ? 'primary' : 'outline'}
    />
  );
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      leading={mark}
      accessory={null}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** Rows separated by dividers, in a card unless `isFlat`. */
export function RowGroup({ isFlat = false, style, children }) {
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
  return isFlat ? (
    <View style={style}>{rows}</View>
  ) : (
    <Card style={[styles.group, style]}>{rows}</Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  track: { width: 60, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.divider },
  group: { gap: 0, paddingVertical: spacing.xs },
});
