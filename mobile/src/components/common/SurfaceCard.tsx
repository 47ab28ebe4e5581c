import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Touchable } from './Touchable';

interface SurfaceCardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  /** Removes the padding and gap, for a photo, a map or rows that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SurfaceCard({ onPress, isFlush = false, style, children }: SurfaceCardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];

  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  flush: { overflow: 'hidden' },
}));
