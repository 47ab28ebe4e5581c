import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ToastProps {
  message: string;
  variant: 'success' | 'error';
}

export function Toast({ message, variant }: ToastProps) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;

  return (
    <Animated.View role="alert" entering={FadeInUp.duration(200)} style={[styles.toast, { top }]}>
      <Icon
        name={variant === 'error' ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        color="onNotice"
      />
      <AppText variant="label" color="onNotice" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, shadow }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    minWidth: '60%',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.notice,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
