import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Inline, Skeleton, SkeletonGroup } from '../ui';
import { COLUMN_INDEXES } from './albumRows';

const ROW_INDEXES = [0, 1, 2];

/** A loading month: its heading and a block of square tiles. */
export function AlbumSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={130} style={styles.heading} />
      <View style={styles.grid}>
        {ROW_INDEXES.map((rowIndex) => (
          <Inline key={rowIndex} gap="xs">
            {COLUMN_INDEXES.map((columnIndex) => (
              <Skeleton key={columnIndex} height="auto" radius={0} style={styles.tile} />
            ))}
          </Inline>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  grid: { gap: spacing.xs, overflow: 'hidden', borderRadius: radii.button },
  tile: { flex: 1, width: 'auto', aspectRatio: 1 },
});
