import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface MediaModalProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The black full-screen frame of the camera and the photo viewer. */
export function MediaModal({ title, onClose, children }: MediaModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.modal}>
        <StatusBar barStyle="light-content" />
        {children}
        <View style={[styles.header, { top }]}>
          <IconButton variant="media" icon="close" label={t('actions.close')} onPress={onClose} />
          <AppText variant="button" color="onMedia" style={styles.title}>
            {title}
          </AppText>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  modal: { flex: 1, backgroundColor: colors.mediaBackground },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.mediaScrim,
  },
}));
