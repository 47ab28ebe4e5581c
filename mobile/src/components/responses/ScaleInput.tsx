import { SCALE_VALUES } from '@nabura/domain/questions';
import { View } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { FieldError } from '../forms/FieldError';
import { formatScaleValue } from '../questionnaires/scaleLabels';
import type { SelectionInputProps } from './ChoiceInput';

export function ScaleInput({ question, answer, onChange, error }: SelectionInputProps) {
  const styles = useStyles();

  return (
    <View style={styles.scale}>
      <View role="radiogroup" aria-label={question.prompt} style={styles.row}>
        {SCALE_VALUES.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-label={formatScaleValue(question, value)}
            aria-checked={value === answer}
            onPress={() => onChange(value)}
            style={[styles.value, value === answer && styles.selected]}
          >
            <AppText variant="heading" color={value === answer ? 'background' : 'text'}>
              {value}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        <AppText variant="secondary" color="textMuted" style={styles.label}>
          {question.minLabel}
        </AppText>
        <AppText variant="secondary" color="textMuted" align="right" style={styles.label}>
          {question.maxLabel}
        </AppText>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scale: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  value: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.link },
  label: { flex: 1 },
}));
