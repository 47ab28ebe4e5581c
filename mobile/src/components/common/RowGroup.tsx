import { Children } from 'react';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Divider } from './Divider';
import { SurfaceCard } from './SurfaceCard';

/** A card with a divider between its rows. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <SurfaceCard style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
