import { View } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, label, description, isChecked, onPress }: ChoiceRowProps) {
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      <View style={[styles.indicator, styles[role], isChecked && styles.checkedIndicator]}>
        {isChecked && <Icon name="checkmark" size={17} color="background" />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {!!description && (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedRow: { borderColor: colors.link, backgroundColor: colors.tint },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  radio: { borderRadius: 12 },
  checkbox: { borderRadius: radii.badge },
  checkedIndicator: { borderColor: colors.link, backgroundColor: colors.link },
  text: { flex: 1 },
}));
