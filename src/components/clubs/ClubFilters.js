import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { limits } from '../../utils/limits';
import { Chip, Icon, SearchField, showActionMenu, Text, Touchable } from '../ui';
import { CATEGORIES, getCategoryLabel } from './labels';

export const RADII_KM = [limits.club.defaultRadiusKm, 20, 50, limits.club.maxRadiusKm];

function RadiusButton({ radiusKm, onChange }) {
  const { t } = useTranslation('clubs');
  const formatRadius = (value) =>
    value === limits.club.maxRadiusKm ? t('radius.nationwide') : t('radius.within', { value });

  function chooseRadius() {
    showActionMenu({
      title: t('radius.title'),
      actions: RADII_KM.map((value) => ({
        label: formatRadius(value),
        isSelected: value === radiusKm,
        onPress: () => onChange(value),
      })),
    });
  }

  return (
    <Touchable
      aria-label={t('radius.label', { radius: formatRadius(radiusKm) })}
      onPress={chooseRadius}
      style={styles.radius}
    >
      <Text weight="extraBold" color="primaryText">
        {formatRadius(radiusKm)}
      </Text>
      <Icon name="chevron-down" size={20} color="primaryText" />
    </Touchable>
  );
}

/** `filters` is `{searchText, radiusKm, scope}`; `scope` is all, joined or a category. */
export function ClubFilters({ filters, hasNewPosts, onChange }) {
  const { t } = useTranslation('clubs');
  const { searchText, radiusKm, scope } = filters;
  const scopes = [
    { value: 'all', label: t('list.all') },
    {
      value: 'joined',
      label: t(hasNewPosts ? 'list.myClubsWithNewPosts' : 'list.myClubs'),
      tone: hasNewPosts ? 'primary' : undefined,
    },
    ...CATEGORIES.map((value) => ({ value, label: getCategoryLabel(value) })),
  ];
  return (
    <>
      <SearchField
        label={t('list.search')}
        value={searchText}
        onChangeText={(text) => onChange({ searchText: text })}
        accessory={
          scope !== 'joined' && (
            <RadiusButton radiusKm={radiusKm} onChange={(value) => onChange({ radiusKm: value })} />
          )
        }
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('list.scope')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {scopes.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            isSelected={value === scope}
            onPress={() => onChange({ scope: value })}
            {...chipProps}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  radius: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: spacing.sm },
  // The chips scroll from edge to edge, with room for their shadows.
  scroller: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
