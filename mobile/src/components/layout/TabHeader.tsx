import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../states/OfflineBanner';

/** Keeps the title on one line beside three buttons. */
const MAX_TITLE_FONT_SCALE = 1.1;

/** The large title of a tab, with icon buttons as `children`. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const paddingTop = useSafeAreaInsets().top;
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View style={{ paddingTop }}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={isNarrowScreen ? 'heading' : 'title'}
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
