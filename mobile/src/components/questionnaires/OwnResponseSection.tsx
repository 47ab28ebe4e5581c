import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { ResponseContent } from '@nabura/domain/responses';
import { useTranslation } from 'react-i18next';

import type { OutboxItem } from '../../offline/outboxItem';
import { listPagedItems } from '../../store/paging';
import { useListOwnResponsesInfiniteQuery } from '../../store/responsesApi';
import { Section } from '../common/Section';
import { ResponseSummary } from '../responses/ResponseSummary';
import { UnsentResponseNotice } from '../responses/UnsentResponseNotice';
import { ErrorView } from '../states/ErrorView';
import { ListSkeleton } from '../states/Skeletons';

interface OwnResponseSectionProps {
  questionnaire: Questionnaire;
  unsentItem: OutboxItem<ResponseContent> | undefined;
}

export function OwnResponseSection({ questionnaire, unsentItem }: OwnResponseSectionProps) {
  const { t } = useTranslation('questionnaires');
  const { currentData, error, refetch } = useListOwnResponsesInfiniteQuery(questionnaire.id);
  const response = unsentItem?.payload ?? listPagedItems(currentData)[0];
  const placeholder = error ? (
    <ErrorView error={error} onRetry={refetch} />
  ) : (
    <ListSkeleton rowCount={3} />
  );

  return (
    <Section title={t('answered.sectionTitle')}>
      {unsentItem && <UnsentResponseNotice item={unsentItem} />}
      {response ? (
        <ResponseSummary questions={questionnaire.questions} response={response} />
      ) : (
        placeholder
      )}
    </Section>
  );
}
