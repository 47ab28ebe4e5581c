import { Children } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

/** The fixed bar at the bottom of a screen. Its buttons share the width equally. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm) + spacing.xs;

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  cell: { flex: 1 },
}));
