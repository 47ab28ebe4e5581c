import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { SurfaceCard } from '../common/SurfaceCard';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

function CardSkeleton({ hasPhoto = false }: { hasPhoto?: boolean }) {
  return (
    <SurfaceCard isFlush>
      {hasPhoto && <SkeletonBlock height={168} borderRadius={0} />}
      <View style={styles.text}>
        <SkeletonBlock width={104} height={24} />
        <SkeletonBlock width="80%" height={18} />
        <SkeletonBlock width="50%" />
      </View>
    </SurfaceCard>
  );
}

export function ContributionListSkeleton() {
  return (
    <Skeleton>
      <CardSkeleton hasPhoto />
      <CardSkeleton />
      <CardSkeleton hasPhoto />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.md, padding: spacing.lg },
});
