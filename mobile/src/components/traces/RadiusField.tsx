import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { MAX_ZONE_RADIUS_M, MIN_ZONE_RADIUS_M } from '../../location/privacyZones';
import { useTheme } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { Field } from '../forms/Field';

const RADIUS_STEP_M = 50;

interface RadiusFieldProps {
  value: number;
  onChange: (radiusM: number) => void;
}

export function RadiusField({ value, onChange }: RadiusFieldProps) {
  const { t } = useTranslation('traces');
  const { colors } = useTheme();
  const valueText = useFormatters().formatDistance(value);

  return (
    <Field label={t('zones.radius')} annotation={valueText} hint={t('zones.marginHint')}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={t('zones.smaller')}
          isDisabled={value <= MIN_ZONE_RADIUS_M}
          onPress={() => onChange(value - RADIUS_STEP_M)}
        />
        <Slider
          accessibilityLabel={t('zones.radius')}
          aria-valuenow={value}
          aria-valuetext={valueText}
          minimumValue={MIN_ZONE_RADIUS_M}
          maximumValue={MAX_ZONE_RADIUS_M}
          step={RADIUS_STEP_M}
          value={value}
          onValueChange={radiusM => onChange(Math.round(radiusM))}
          minimumTrackTintColor={colors.link}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.link}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('zones.larger')}
          isDisabled={value >= MAX_ZONE_RADIUS_M}
          onPress={() => onChange(value + RADIUS_STEP_M)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
});
