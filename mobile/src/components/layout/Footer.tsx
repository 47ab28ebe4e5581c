import { Children } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

/** The fixed bar at the bottom of a screen. Its buttons share the width, or wrap with large text. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const cellStyle = useIsLargeText() ? styles.contentSizedCell : styles.equalCell;
  const paddingBottom = Math.max(useBottomInset(), spacing.sm) + spacing.xs;

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  equalCell: { flex: 1 },
  contentSizedCell: { flexGrow: 1, flexShrink: 1 },
}));
