import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useLocalResponses } from '../../hooks/questionnaires/useLocalResponses';
import { useOpenResponseForm } from '../../hooks/questionnaires/useOpenResponseForm';
import { useScheduleFigures } from '../../hooks/questionnaires/useScheduleFigures';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { findResponseTitle } from '../../store/responseTitle';
import { Banner } from '../common/Banner';
import { FigureRow } from '../common/FigureRow';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { SurfaceCard } from '../common/SurfaceCard';
import { ResultsLink } from '../questionnaires/ResultsLink';
import { ScheduleBanner } from '../questionnaires/ScheduleBanner';

export function SurveyListHeader({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation(['questionnaires', 'common']);
  const { id, questions, ownResponseCount } = questionnaire;
  const { outbox } = useAccount();
  const { formatNumber } = useFormatters();
  const openResponseForm = useOpenResponseForm(id);
  const scheduleFigures = useScheduleFigures(questionnaire);
  const { drafts, unsentItems } = useLocalResponses(id);
  const failedItems = unsentItems.filter(item => item.status === 'failed');

  const [retryFailedItems] = useAsyncAction(() =>
    Promise.all(failedItems.map(item => outbox.retryItem(item.id))),
  );

  return (
    <>
      <ScheduleBanner questionnaire={questionnaire} />
      <SurfaceCard>
        <FigureRow
          figures={[
            {
              value: formatNumber(ownResponseCount),
              label: t('survey.sent', { count: ownResponseCount }),
            },
            { value: formatNumber(unsentItems.length), label: t('survey.unsent') },
            ...scheduleFigures,
          ]}
        />
      </SurfaceCard>
      <ResultsLink questionnaire={questionnaire} />
      {failedItems.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('survey.failed', { count: failedItems.length })}
          action={{
            label: t(
              failedItems.length > 1 ? 'common:actions.retryAll' : 'common:actions.tryAgain',
            ),
            onPress: retryFailedItems,
          }}
        />
      )}
      {drafts.map(draft => (
        <ListCard
          key={draft.id}
          title={findResponseTitle(questions, draft.answers) ?? t('response.title')}
          subtitle={t(draft.completedAt ? 'returned.title' : 'survey.draft')}
          leading={<IconTile icon="create-outline" tone="warning" />}
          onPress={() => openResponseForm(draft.id)}
        />
      ))}
    </>
  );
}
