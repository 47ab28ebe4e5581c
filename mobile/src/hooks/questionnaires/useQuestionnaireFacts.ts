import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../i18n/formatters';
import { useFormatters } from '../useFormatters';
import { useQuestionnaireStatus } from './useQuestionnaire';

/** Returns a line such as "6 questions · closes 30 May". */
export function useQuestionnaireFacts(questionnaire: Questionnaire): string {
  const { t } = useTranslation('questionnaires');
  const { formatDate } = useFormatters();
  const status = useQuestionnaireStatus(questionnaire);
  const { questions, opensAt, closesAt } = questionnaire;

  return joinFacts(
    t('facts.questionCount', { count: questions.length }),
    status === 'scheduled' && t('facts.opens', { date: formatDate(opensAt) }),
    status === 'open' && closesAt && t('facts.closes', { date: formatDate(closesAt) }),
    status === 'closed' && t('facts.closed'),
  );
}
