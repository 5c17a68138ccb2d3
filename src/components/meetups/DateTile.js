import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../theme';
import { formatWithPattern } from '../../utils/dates';
import { Text } from '../ui';
import { isScheduled } from './schedule';

const TONES_BY_KIND = { regular: tones.primary, impromptu: tones.ideal };

/** The month and day of `meetup`, in the colour of its kind, or grey once it is over. */
export function DateTile({ meetup }) {
  const { t } = useTranslation('meetups');
  const { color, backgroundColor } = isScheduled(meetup)
    ? TONES_BY_KIND[meetup.kind]
    : { ...tones.neutral, color: 'textMuted' };
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="label" color={color} isScalable={false}>
        {formatWithPattern(meetup.startsAt, t('patterns.month'))}
      </Text>
      <Text variant="title" color={color} isScalable={false} style={styles.day}>
        {formatWithPattern(meetup.startsAt, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: 68,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.button,
  },
  day: { marginTop: -6 },
});
