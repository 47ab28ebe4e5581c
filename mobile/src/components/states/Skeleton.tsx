import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DimensionValue } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radii.badge,
}: SkeletonBlockProps) {
  return <View style={[useStyles().block, { width, height, borderRadius }]} />;
}

/** Groups skeleton blocks into one element that a screen reader announces as loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  block: { backgroundColor: tones.neutral.background },
  group: { gap: spacing.md },
}));
