import { getAnswerItems } from '@nabura/domain/answers';
import type { Question } from '@nabura/domain/questions';
import type { SubmittedResponse } from '@nabura/domain/responses';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Chevron } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { Touchable } from '../common/Touchable';
import { AnswerValue } from '../responses/AnswerValue';
import { PhotoGrid } from '../responses/PhotoGrid';

/** One answer to `question`, with a link to the whole response. */
export function AnswerCard({
  question,
  response,
}: {
  question: Question;
  response: SubmittedResponse;
}) {
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const { id, questionnaireId, respondent, completedAt } = response;
  const answer = response.answers[question.id];

  return (
    <SurfaceCard style={styles.card}>
      {question.kind === 'photo' ? (
        <PhotoGrid photoKeys={getAnswerItems(answer)} />
      ) : (
        <AnswerValue question={question} answer={answer} />
      )}
      <Touchable
        onPress={() => navigation.navigate('ResponseDetail', { questionnaireId, responseId: id })}
        style={styles.link}
      >
        <AppText variant="secondary" color="textMuted" style={styles.label}>
          {joinFacts(respondent, formatAge(completedAt))}
        </AppText>
        <Chevron />
      </Touchable>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  label: { flex: 1 },
});
