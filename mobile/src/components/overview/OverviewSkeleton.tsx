import { radii } from '../../styles/tokens';
import { RowGroup } from '../common/RowGroup';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { RowSkeleton } from '../states/Skeletons';

export function OverviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="65%" height={29} />
      <SkeletonBlock height={83} borderRadius={radii.card} />
      <RowGroup>
        <RowSkeleton />
        <RowSkeleton />
      </RowGroup>
      <SkeletonBlock width="45%" height={24} />
      <SkeletonBlock height={210} borderRadius={radii.card} />
    </Skeleton>
  );
}
