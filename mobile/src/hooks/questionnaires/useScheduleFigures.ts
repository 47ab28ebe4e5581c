import type { Questionnaire } from '@nabura/domain/questionnaires';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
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
  const { formatNumber, formatTime } = useFormatters();
  const status = useQuestionnaireStatus(questionnaire);
  const { closesAt } = questionnaire;

  if (status !== 'open' || closesAt === null) {
    return [];
  }

  const dayCount = differenceInCalendarDays(closesAt, clock.getTimeMs());
  if (dayCount === 0) {
    return [{ value: formatTime(closesAt), label: t('figures.closesToday') }];
  }
  return [{ value: formatNumber(dayCount), label: t('figures.daysLeft', { count: dayCount }) }];
}
