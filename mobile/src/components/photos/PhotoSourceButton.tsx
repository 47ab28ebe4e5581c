import { ActivityIndicator } from 'react-native';

import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/Icon';
import type { LabelledAction } from '../common/TextLink';
import { Touchable } from '../common/Touchable';

interface PhotoSourceButtonProps extends LabelledAction {
  icon: IconName;
  isInvalid: boolean;
  isLoading: boolean;
}

export function PhotoSourceButton({
  label,
  icon,
  isInvalid,
  isLoading,
  onPress,
}: PhotoSourceButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, isInvalid && styles.invalid]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.link} />
      ) : (
        <Icon name={icon} color="link" />
      )}
      <AppText variant="bodyStrong" color="link" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: '40%',
    minHeight: 50,
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  label: { flexShrink: 1 },
}));
