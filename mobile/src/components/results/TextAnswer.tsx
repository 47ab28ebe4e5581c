import type { QuestionResult } from '@nabura/domain/results';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

export function TextAnswer({ answer }: { answer: QuestionResult['texts'][number] }) {
  const { formatAge } = useFormatters();

  return (
    <View style={useStyles().answer}>
      <AppText>{answer.text}</AppText>
      <AppText variant="secondary" color="textMuted">
        {joinFacts(answer.respondent, formatAge(answer.completedAt))}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  answer: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
