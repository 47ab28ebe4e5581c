import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { Results } from '@nabura/domain/results';
import { useTranslation } from 'react-i18next';

import { useScheduleFigures } from '../../hooks/questionnaires/useScheduleFigures';
import { useFormatters } from '../../hooks/useFormatters';
import { FigureRow } from '../common/FigureRow';
import { SurfaceCard } from '../common/SurfaceCard';

export function ResultFigures({
  questionnaire,
  results,
}: {
  questionnaire: Questionnaire;
  results: Results;
}) {
  const { t } = useTranslation('results');
  const { formatNumber, formatPercent } = useFormatters();
  const scheduleFigures = useScheduleFigures(questionnaire);
  const { responseCount, memberCount } = results;

  // A respondent may have left the project since.
  const memberShare = Math.min(responseCount / memberCount, 1);
  const shareFigures = questionnaire.isSurvey
    ? []
    : [{ value: formatPercent(memberShare), label: t('figures.ofMembers') }];

  return (
    <SurfaceCard>
      <FigureRow
        figures={[
          {
            value: formatNumber(responseCount),
            label: t('figures.responses', { count: responseCount }),
          },
          ...shareFigures,
          ...scheduleFigures,
        ]}
      />
    </SurfaceCard>
  );
}
