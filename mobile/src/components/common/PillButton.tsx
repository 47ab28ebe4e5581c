import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../../styles/palettes';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { FormBusyContext } from '../forms/formBusyState';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'link',
  danger: 'danger',
  text: 'link',
} satisfies Record<string, ColorName>;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: PillButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isFormBusy = useContext(FormBusyContext).isBusy;
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isFormBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={labelColor} />}
      <AppText
        variant="button"
        color={labelColor}
        align="center"
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.tint },
  danger: { backgroundColor: tones.danger.background },
  text: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
}));
