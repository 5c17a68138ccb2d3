import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { getKeywordLabel } from '../../utils/labels';
import { Icon, Inline, Text } from '../ui';

/** Marks a cover with the member's voice `keyword` that the club fits. */
export function InterestChip({ keyword }) {
  const { t } = useTranslation('clubs');
  if (!keyword) return null;
  return (
    <Inline gap="xs" style={styles.chip}>
      <Icon name="sparkles" size={20} color="primaryText" />
      <Text variant="label" color="primaryText" style={styles.label}>
        {t('interest', { keyword: getKeywordLabel(keyword) })}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
