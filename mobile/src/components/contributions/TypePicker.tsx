import { CONTRIBUTION_TYPES } from '@nabura/domain/contributions';
import type { ContributionType } from '@nabura/domain/contributions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CONTRIBUTION_APPEARANCES } from './appearances';

interface TypePickerProps {
  value: ContributionType;
  onChange: (type: ContributionType) => void;
}

export function TypePicker({ value, onChange }: TypePickerProps) {
  const { t } = useTranslation('contributions');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { foreground, background } = useTheme().tones[value];
  const selectedStyle = {
    borderColor: foreground,
    backgroundColor: background,
    boxShadow: `0 0 0 1px ${foreground}`,
  };

  return (
    <View role="radiogroup" collapsable={false} aria-label={t('form.type')} style={styles.picker}>
      {CONTRIBUTION_TYPES.map(type => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.option, isLargeText && styles.wideOption, type === value && selectedStyle]}
        >
          <Icon name={CONTRIBUTION_APPEARANCES[type].icon} size={24} tone={type} />
          <AppText variant="label">{t(`types.${type}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '22.5%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideOption: { minWidth: '49%' },
}));
