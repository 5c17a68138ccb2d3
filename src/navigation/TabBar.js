import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui';
import { colors, radii, shadows, spacing } from '../theme';

const ICONS = {
  Meet: 'people',
  Hearts: 'heart',
  Clubs: 'leaf',
  Chats: 'chatbubbles',
  My: 'person',
};

export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();

  function openTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'textMuted';
        const label = t(`tabs.${route.name}`);
        const badgeCount = Number(descriptors[route.key].options.tabBarBadge ?? 0);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={badgeCount ? t('tabs.withBadge', { label, badgeCount }) : label}
            aria-selected={isSelected}
            onPress={() => openTab(route, isSelected)}
            style={styles.tab}
          >
            <View>
              <Icon
                name={isSelected ? ICONS[route.name] : `${ICONS[route.name]}-outline`}
                size={26}
                color={color}
              />
              {badgeCount > 0 && <View style={styles.dot} />}
            </View>
            <Text weight={isSelected ? 'extraBold' : 'medium'} color={color} isScalable={false}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.bar,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: -2,
    right: -10,
    width: 11,
    height: 11,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
