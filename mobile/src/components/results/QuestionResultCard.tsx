import type { Questionnaire } from '@nabura/domain/questionnaires';
import { calculateScaleMean } from '@nabura/domain/results';
import type { QuestionResult } from '@nabura/domain/results';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { ChartBar } from '../common/ChartBar';
import { formatScaleValue } from '../questionnaires/scaleLabels';
import { PhotoGrid } from '../responses/PhotoGrid';
import { ResultCard } from './ResultCard';
import { TextAnswer } from './TextAnswer';

export function QuestionResultCard({
  questionnaire,
  result,
}: {
  questionnaire: Questionnaire;
  result: QuestionResult;
}) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { question, answerCount, totals, texts, photoKeys, pins } = result;

  const isScale = question.kind === 'scale';
  const hasAnswerList = answerCount > 0 && totals.length === 0;

  const subtitle = joinFacts(
    t('answerCount', { count: answerCount }),
    isScale && answerCount > 0 && t('mean', { value: formatNumber(calculateScaleMean(result), 1) }),
    question.kind === 'location' &&
      pins.length < answerCount &&
      t('newestOnMap', { value: pins.length }),
  );

  function openAnswerList() {
    navigation.navigate('ResponseList', {
      questionnaireId: questionnaire.id,
      questionId: question.id,
    });
  }

  return (
    <ResultCard
      questionnaire={questionnaire}
      title={question.prompt}
      subtitle={subtitle}
      pins={pins}
      onSeeAll={hasAnswerList ? openAnswerList : undefined}
    >
      {totals.map(({ value, count }) => (
        <ChartBar
          key={value}
          label={typeof value === 'number' ? formatScaleValue(question, value) : value}
          count={count}
          totalCount={answerCount}
        />
      ))}
      {texts.map(answer => (
        <TextAnswer key={answer.responseId} answer={answer} />
      ))}
      <PhotoGrid photoKeys={photoKeys} />
    </ResultCard>
  );
}
