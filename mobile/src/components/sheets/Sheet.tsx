import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SheetBackground, SheetHandle } from './SheetChrome';

interface SheetProps extends PropsWithChildren {
  title?: string;
  /** Leaves drags inside the content to the content, such as a picker's wheels. */
  hasOwnGestures?: boolean;
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onDismiss: () => void;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.close')}
      accessibilityHint={t('actions.close')}
    />
  );
}

/** A modal bottom sheet that is open while it is rendered. Text fields belong on a screen. */
export function Sheet({ title, hasOwnGestures = false, onDismiss, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const paddingBottom = insets.bottom + spacing.lg;

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library also reports the end of the closing animation that follows an unmount.
  function handleDismiss() {
    if (modalRef.current) {
      onDismiss();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default merges the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableContentPanningGesture={!hasOwnGestures}
      topInset={insets.top + spacing.xl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onDismiss}
          style={[styles.content, { paddingBottom }]}
        >
          {!!title && (
            <AppText role="heading" variant="subheading">
              {title}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
