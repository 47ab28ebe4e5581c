import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { useQuestionnaireStatus } from '../../hooks/questionnaires/useQuestionnaire';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../common/Banner';

/** Explains why a questionnaire that is not open takes no response. */
export function ScheduleBanner({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation('questionnaires');
  const { formatDate, formatTime } = useFormatters();
  const status = useQuestionnaireStatus(questionnaire);
  const { opensAt } = questionnaire;

  if (status === 'scheduled') {
    const date = formatDate(opensAt, { weekday: 'long', month: 'long' });
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        title={t('scheduled.title')}
        message={t('scheduled.message', { date, time: formatTime(opensAt) })}
      />
    );
  }
  if (status === 'closed') {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        title={t('closed.title')}
        message={t('closed.message')}
      />
    );
  }
  return null;
}
