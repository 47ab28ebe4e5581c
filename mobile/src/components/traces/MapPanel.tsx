import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

/** The height of the map that lies behind the panel's rounded corners. */
export const PANEL_OVERLAP = radii.sheet;

interface MapPanelProps extends PropsWithChildren {
  /** Stays visible when the content scrolls. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The fixed panel below a full-screen map. */
export function MapPanel({ footer, style, children }: MapPanelProps) {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: Math.max(useBottomInset(), spacing.sm) + spacing.xs };

  return (
    <View style={[styles.panel, style]}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {!!footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadow }) => ({
  panel: {
    maxHeight: '60%',
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadow,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
