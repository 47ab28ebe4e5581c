import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '../../styles/palettes';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

const ICON_COLORS = {
  surface: 'text',
  plain: 'text',
  floating: 'text',
  primary: 'onPrimary',
  media: 'onMedia',
} satisfies Record<string, ColorName>;

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. It should mention `badgeCount`. */
  label: string;
  onPress: () => void;
  /** `floating` is for maps and photos, `media` for the camera and the photo viewer. */
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled = false,
  isLoading = false,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = ICON_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={variant === 'plain' ? 26 : 22} color={iconColor} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" color="background" allowFontScaling={false}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadow }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  plain: {},
  floating: { backgroundColor: colors.raised, boxShadow: shadow },
  primary: { backgroundColor: colors.primary },
  media: { backgroundColor: colors.mediaScrim },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
