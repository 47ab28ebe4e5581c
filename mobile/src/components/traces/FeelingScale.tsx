import { TRIP_FEELINGS } from '@nabura/domain/traces';
import type { TripFeeling } from '@nabura/domain/traces';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';
import { FeelingFace } from './FeelingFace';

interface FeelingScaleProps {
  value: TripFeeling | undefined;
  onChange: (feeling: TripFeeling) => void;
}

export function FeelingScale({ value, onChange }: FeelingScaleProps) {
  const { t } = useTranslation('traces');
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('questions.feeling')} style={styles.scale}>
      {TRIP_FEELINGS.map(feeling => (
        <Touchable
          key={feeling}
          role="radio"
          aria-label={t(`feelings.${feeling}`)}
          aria-checked={feeling === value}
          onPress={() => onChange(feeling)}
          style={[styles.option, feeling === value && styles.selected]}
        >
          <FeelingFace
            feeling={feeling}
            size={30}
            color={feeling === value ? 'onPrimary' : 'textMuted'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scale: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.button,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
