import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';

interface ScrollContentProps
  extends PropsWithChildren, Pick<ScrollViewProps, 'onScroll' | 'refreshControl'> {
  /** A photo or map above the content, without margins. */
  hero?: ReactNode;
}

/** The scrolling body of a screen without text fields. */
export function ScrollContent({ hero, children, ...scrollViewProps }: ScrollContentProps) {
  const paddingBottom = useBottomInset() + spacing.xl;

  return (
    <ScrollView
      tabIndex={0}
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      {hero}
      <View style={[styles.content, !!hero && styles.belowHero, { paddingBottom }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  belowHero: { paddingTop: spacing.lg },
});
