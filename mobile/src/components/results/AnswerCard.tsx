import type { Question } from '@nabura/domain/questions';
import type { SubmittedResponse } from '@nabura/domain/responses';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Chevron } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { AnswerValue } from '../responses/AnswerValue';

/** One answer to `question`. A tap opens the whole response. */
export function AnswerCard({
  question,
  response,
}: {
  question: Question;
  response: SubmittedResponse;
}) {
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const { id: responseId, questionnaireId, answers, respondent, completedAt } = response;

  return (
    <SurfaceCard
      onPress={() => navigation.navigate('ResponseDetail', { questionnaireId, responseId })}
      style={styles.card}
    >
      <View style={styles.content}>
        <AnswerValue question={question} answer={answers[question.id]} />
        <AppText variant="secondary" color="textMuted">
          {joinFacts(respondent, formatAge(completedAt))}
        </AppText>
      </View>
      <Chevron />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: spacing.xs },
});
