import type { Questionnaire } from '@nabura/domain/questionnaires';
import { DAY_MS } from '@nabura/domain/time';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../useFormatters';
import { useQuestionnaireStatus } from './useQuestionnaire';

/** Returns the days left for a `FigureRow`, or no figure when nothing counts down. */
export function useScheduleFigures(
  questionnaire: Questionnaire,
): { value: string; label: string }[] {
  const { t } = useTranslation('results');
  const { clock } = usePlatform();
  const { formatNumber } = useFormatters();
  const status = useQuestionnaireStatus(questionnaire);

  if (status !== 'open' || questionnaire.closesAt === null) {
    return [];
  }

  const dayCount = Math.ceil((Date.parse(questionnaire.closesAt) - clock.getTimeMs()) / DAY_MS);
  return [{ value: formatNumber(dayCount), label: t('figures.daysLeft', { count: dayCount }) }];
}
