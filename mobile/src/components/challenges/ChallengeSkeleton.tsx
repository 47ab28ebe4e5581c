import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/tokens';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { RowSkeleton } from '../states/Skeletons';

export function ChallengeSkeleton() {
  return (
    <Skeleton>
      <View style={styles.summary}>
        <SkeletonBlock width={96} height={96} borderRadius={48} />
        <SkeletonBlock width="70%" height={24} />
        <SkeletonBlock width="45%" />
      </View>
      <SkeletonBlock height={116} borderRadius={radii.card} />
      <RowSkeleton />
      <RowSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
