import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { Question } from '@nabura/domain/questions';
import type { ResponseContent } from '@nabura/domain/responses';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalResponses } from '../../hooks/questionnaires/useLocalResponses';
import { useOutboxItem } from '../../hooks/useOutbox';
import { responseKind } from '../../store/outbox/questionnaireKinds';
import type { PagedData } from '../../store/paging';
import { useListOwnResponsesInfiniteQuery } from '../../store/responsesApi';
import { PagedList } from '../layout/PagedList';
import { ResponseCard } from '../responses/ResponseCard';
import { DeliveryStatus } from '../states/DeliveryStatus';
import { EmptyView } from '../states/EmptyView';
import { SurveyListHeader } from './SurveyListHeader';

const NO_PAGES: PagedData<ResponseContent> = { pages: [], pageParams: [] };

function OwnResponseCard({
  questions,
  response,
}: {
  questions: Question[];
  response: ResponseContent;
}) {
  const { t } = useTranslation('questionnaires');
  const unsentItem = useOutboxItem(responseKind, response.id);

  return (
    <ResponseCard
      questions={questions}
      response={response}
      label={unsentItem ? undefined : t('uploadStates.sent')}
    >
      {unsentItem && <DeliveryStatus item={unsentItem} />}
    </ResponseCard>
  );
}

export function SurveyResponseList({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation('questionnaires');
  const { id, questions, ownResponseCount } = questionnaire;
  const query = useListOwnResponsesInfiniteQuery(id);
  const { drafts, unsentItems } = useLocalResponses(id);
  const unsentResponses = useMemo(() => unsentItems.map(item => item.payload), [unsentItems]);

  // The count shows that the list is empty, also when the survey is first opened offline.
  const currentData = query.currentData ?? (ownResponseCount === 0 ? NO_PAGES : undefined);

  return (
    <PagedList<ResponseContent>
      query={{ ...query, currentData }}
      leadingItems={unsentResponses}
      ListHeaderComponent={<SurveyListHeader questionnaire={questionnaire} />}
      renderItem={({ item }) => <OwnResponseCard questions={questions} response={item} />}
      emptyView={
        drafts.length > 0 ? null : (
          <EmptyView
            icon="compass-outline"
            title={t('survey.emptyTitle')}
            message={t('survey.emptyMessage')}
          />
        )
      }
    />
  );
}
