import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';

interface MapCardProps extends PropsWithChildren {
  height?: number;
  caption?: string | null;
}

/** A rounded frame for a `BaseMap`, with a line of text below it. */
export function MapCard({ height = 140, caption, children }: MapCardProps) {
  return (
    <SurfaceCard isFlush>
      <View style={{ height }}>{children}</View>
      {!!caption && (
        <AppText variant="secondary" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
