import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../states/OfflineBanner';

const NARROW_SCREEN_WIDTH = 360;

/** Keeps the title on one line beside three buttons. */
const MAX_TITLE_FONT_SCALE = 1.1;

/** The large title of a tab, with icon buttons as `children`. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const paddingTop = useSafeAreaInsets().top;
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  return (
    <View style={{ paddingTop }}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  title: { flex: 1 },
});
