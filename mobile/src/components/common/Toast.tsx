import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Keeps the toast above the tab bar or a form's footer. */
const FOOTER_CLEARANCE = 104;

export interface ToastProps {
  message: string;
  variant: 'success' | 'error';
}

export function Toast({ message, variant }: ToastProps) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + FOOTER_CLEARANCE;

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom }]}>
      <Animated.View role="alert" entering={FadeInDown.duration(200)} style={styles.toast}>
        <Icon
          name={variant === 'error' ? 'alert-circle-outline' : 'checkmark-circle-outline'}
          color="onNotice"
        />
        <AppText variant="label" color="onNotice" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(({ colors, shadow }) => ({
  anchor: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.notice,
    boxShadow: shadow,
  },
  message: { flexShrink: 1 },
}));
