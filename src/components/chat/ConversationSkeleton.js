import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../theme';
import { Skeleton, SkeletonGroup } from '../ui';

const BUBBLES = [
  { width: '68%', height: 88 },
  { width: '52%', isOwn: true },
  { width: '44%' },
  { width: '64%', height: 88, isOwn: true },
];

export function ConversationSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLES.map(({ width, height = sizes.target, isOwn }) => (
        <Skeleton
          key={width}
          width={width}
          height={height}
          radius={radii.card}
          style={isOwn && styles.own}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, justifyContent: 'flex-end' },
  own: { alignSelf: 'flex-end' },
});
