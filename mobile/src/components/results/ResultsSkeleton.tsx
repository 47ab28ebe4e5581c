import { radii } from '../../styles/tokens';
import { SurfaceCard } from '../common/SurfaceCard';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

function ChartSkeleton() {
  return (
    <SurfaceCard>
      <SkeletonBlock width="80%" height={20} />
      <SkeletonBlock width="95%" />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="25%" />
    </SurfaceCard>
  );
}

export function ResultsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={26} />
      <SkeletonBlock height={84} borderRadius={radii.card} />
      <ChartSkeleton />
      <ChartSkeleton />
    </Skeleton>
  );
}
