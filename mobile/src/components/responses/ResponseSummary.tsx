import { getAnswerItems, getAnswerPosition } from '@nabura/domain/answers';
import type { Answer } from '@nabura/domain/answers';
import { extractPosition } from '@nabura/domain/geometry';
import type { Question } from '@nabura/domain/questions';
import type { ResponseContent } from '@nabura/domain/responses';
import { StyleSheet } from 'react-native';

import { useAccuracyLabel } from '../../hooks/questionnaires/useAccuracyLabel';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { LocationCard } from '../map/LocationCard';
import { RESPONSE_PIN } from '../questionnaires/appearances';
import { AnswerValue } from './AnswerValue';
import { PhotoGrid } from './PhotoGrid';

function AnswerDetail({ question, answer }: { question: Question; answer: Answer | undefined }) {
  const position = getAnswerPosition(answer);
  const photoKeys = question.kind === 'photo' ? getAnswerItems(answer) : [];

  if (position) {
    return <LocationCard position={position} pin={RESPONSE_PIN} />;
  }
  if (photoKeys.length > 0) {
    return <PhotoGrid photoKeys={photoKeys} />;
  }
  return <AnswerValue question={question} answer={answer} />;
}

/** A whole response, read-only. */
export function ResponseSummary({
  questions,
  response,
}: {
  questions: Question[];
  response: ResponseContent;
}) {
  const accuracyLabel = useAccuracyLabel(response);
  const position = extractPosition(response);

  return (
    <>
      {position && <LocationCard position={position} pin={RESPONSE_PIN} caption={accuracyLabel} />}
      <PhotoGrid photoKeys={response.photoKeys} />
      {questions.map(question => (
        <SurfaceCard key={question.id} style={styles.card}>
          <AppText variant="secondary" color="textMuted">
            {question.prompt}
          </AppText>
          <AnswerDetail question={question} answer={response.answers[question.id]} />
        </SurfaceCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
