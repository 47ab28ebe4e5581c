import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../styles/tokens';
import { SurfaceCard } from '../common/SurfaceCard';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** The shape of a `ListRow`. */
export function RowSkeleton() {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={sizes.tile} height={sizes.tile} borderRadius={radii.input} />
      <View style={styles.lines}>
        <SkeletonBlock width="75%" height={16} />
        <SkeletonBlock width="45%" />
      </View>
    </View>
  );
}

/** The shape of a list of `ListCard`s. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index}>
          <RowSkeleton />
        </SurfaceCard>
      ))}
    </Skeleton>
  );
}

/** The shape of a detail screen: a picture, a title, text and a card. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={180} borderRadius={radii.card} />
      <SkeletonBlock width="70%" height={26} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="55%" />
      <SurfaceCard>
        <RowSkeleton />
      </SurfaceCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
