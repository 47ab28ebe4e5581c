import type { Questionnaire } from '@nabura/domain/questionnaires';
import { StyleSheet, View } from 'react-native';

import { useQuestionnaireFacts } from '../../hooks/questionnaires/useQuestionnaireFacts';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { RoundDrawing } from '../drawings/RoundDrawing';
import { getQuestionnaireIcon } from './appearances';

interface QuestionnaireHeadingProps {
  questionnaire: Questionnaire;
  hasDrawing: boolean;
}

export function QuestionnaireHeading({ questionnaire, hasDrawing }: QuestionnaireHeadingProps) {
  const facts = useQuestionnaireFacts(questionnaire);
  const align = hasDrawing ? 'center' : undefined;

  return (
    <View style={hasDrawing && styles.hero}>
      {hasDrawing && <RoundDrawing icon={getQuestionnaireIcon(questionnaire)} />}
      <View style={styles.text}>
        <AppText variant="label" color="link" align={align}>
          {questionnaire.projectTitle}
        </AppText>
        <AppText role="heading" variant="heading" align={align}>
          {questionnaire.title}
        </AppText>
        <AppText variant="secondary" color="textMuted" align={align}>
          {facts}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  text: { gap: spacing.xs, marginBottom: spacing.xs },
});
