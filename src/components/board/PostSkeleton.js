import { radii, sizes } from '../../theme';
import { Card, Inline, Skeleton, SkeletonGroup, Stack } from '../ui';

/** A loading post. `hasSearchButton` reserves space for the board's search button above it. */
export function PostSkeleton({ hasSearchButton = false }) {
  return (
    <SkeletonGroup>
      {hasSearchButton && <Skeleton height={sizes.target} radius={radii.button} />}
      <Card>
        <Inline gap="md">
          <Skeleton width={52} height={52} radius={radii.full} />
          <Stack gap="sm">
            <Skeleton width={90} />
            <Skeleton width={130} />
          </Stack>
        </Inline>
        <Skeleton />
        <Skeleton width="60%" />
        <Skeleton height={210} radius={radii.button} />
        <Skeleton width="50%" />
      </Card>
    </SkeletonGroup>
  );
}
