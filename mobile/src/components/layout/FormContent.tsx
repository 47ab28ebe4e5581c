import { useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';
import { ErrorScrollContext, useErrorScrolling } from '../forms/errorScrolling';
import { FormBusyContext } from '../forms/formBusyState';
import { Footer } from './Footer';

interface FormContentProps extends PropsWithChildren {
  /** One button, or an array of buttons with keys. */
  footer: ReactNode;
}

/** The body of a form. The focused field and the footer stay above the keyboard. */
export function FormContent({ footer, children }: FormContentProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const [isBusy, setIsBusy] = useState(false);
  const busyState = useMemo(() => ({ isBusy, setIsBusy }), [isBusy]);
  const coveredFooterHeight = Math.max(useBottomInset() - spacing.sm, 0);
  const { scrollRef, contentRef, registerError, handleContentTouch, handleFooterTouch } =
    useErrorScrolling();

  return (
    <FormBusyContext value={busyState}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - coveredFooterHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} onTouchStart={handleContentTouch} style={styles.content}>
          <ErrorScrollContext value={registerError}>{children}</ErrorScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredFooterHeight }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        onTouchEnd={handleFooterTouch}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </FormBusyContext>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
