import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SIDE_WIDTH = 76;

/** A text button for either end of a `Header`. */
export function HeaderButton({ label, icon, trailingIcon, color = 'text', ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      {icon && <Icon name={icon} color={color} />}
      <Text color={color} isScalable={false}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

/**
 * Back, a `title` of at most two lines, and More (`onMore`) or another `action`. `children` replace the
 * title. `onBack` defaults to leaving the screen; `hasBack={false}` hides the button.
 */
export function Header({ title, hasBack = true, backLabel, onBack, onMore, action, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEndEmpty = !action && !onMore;
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {hasBack && (
          <HeaderButton
            icon="chevron-back"
            label={backLabel ?? t('actions.back')}
            onPress={() => (onBack ? onBack() : navigation.goBack())}
          />
        )}
      </View>
      <View
        style={[
          isEndEmpty && !children ? styles.wideCenter : styles.center,
          children && styles.customCenter,
        ]}
      >
        {children ??
          (title && (
            <Text role="heading" variant="subheading" align="center" numberOfLines={2}>
              {title}
            </Text>
          ))}
      </View>
      <View style={[styles.side, styles.end, isEndEmpty && styles.spacer]}>
        {action}
        {onMore && <HeaderButton label={t('actions.more')} onPress={() => onMore()} />}
      </View>
    </View>
  );
}

/** The large title of a tab, with an optional `action` at its end. */
export function TabHeader({ title, action }) {
  return (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 6 },
  side: { flexDirection: 'row', minWidth: SIDE_WIDTH },
  end: { justifyContent: 'flex-end' },
  // An empty side centers the title, and gives way to a long one.
  spacer: { width: SIDE_WIDTH, minWidth: 0, flexShrink: 1 },
  center: { flex: 1, paddingHorizontal: spacing.xs },
  wideCenter: { flexGrow: 1, maxWidth: '72%', paddingHorizontal: spacing.xs },
  customCenter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: 10,
  },
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  tabTitle: { flexShrink: 1 },
});
