import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import { Card, Inline, Skeleton, SkeletonGroup } from '../ui';

export function ProfileCardSkeleton() {
  return (
    <SkeletonGroup style={styles.fill}>
      <Card style={styles.fill}>
        <Skeleton height={140} style={styles.fill} />
        <Skeleton width="70%" height={28} />
        <Inline>
          <Skeleton width="30%" height={40} radius={radii.full} />
          <Skeleton width="30%" height={40} radius={radii.full} />
          <Skeleton width="22%" height={40} radius={radii.full} />
        </Inline>
        <Skeleton height={60} radius={radii.full} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
