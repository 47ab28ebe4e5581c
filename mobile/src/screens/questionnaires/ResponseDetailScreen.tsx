import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { ResponseContent } from '@nabura/domain/responses';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ResponseSummary } from '../../components/responses/ResponseSummary';
import { UnsentResponseNotice } from '../../components/responses/UnsentResponseNotice';
import { QueryView } from '../../components/states/QueryView';
import { useQuestionnaire } from '../../hooks/questionnaires/useQuestionnaire';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutboxItem } from '../../hooks/useOutbox';
import { joinFacts } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routeTypes';
import { responseKind } from '../../store/outbox/questionnaireKinds';
import { listPagedItems } from '../../store/paging';
import { responsesApi, useGetResponseQuery } from '../../store/responsesApi';

function ResponseDetail({
  questionnaire,
  responseId,
}: {
  questionnaire: Questionnaire;
  responseId: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const unsentItem = useOutboxItem(responseKind, responseId);
  const query = useGetResponseQuery(responseId, { skip: unsentItem !== undefined });

  // The list entry lets a surveyor open a sent response offline.
  const ownResponses = responsesApi.endpoints.listOwnResponses.useInfiniteQueryState(
    questionnaire.id,
  );
  const sentResponse =
    query.currentData ??
    listPagedItems(ownResponses.currentData).find(({ id }) => id === responseId);

  return (
    <QueryView<ResponseContent>
      query={{ ...query, currentData: unsentItem?.payload ?? sentResponse }}
    >
      {response => (
        <ScrollContent>
          <ListRow
            title={sentResponse?.respondent ?? t('person.you')}
            subtitle={joinFacts(
              formatDate(response.completedAt),
              formatTime(response.completedAt),
              questionnaire.title,
            )}
            leading={<IconTile icon="person-outline" />}
          />
          {unsentItem && <UnsentResponseNotice item={unsentItem} onRemove={navigation.goBack} />}
          <ResponseSummary questions={questionnaire.questions} response={response} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function ResponseDetailScreen({ route }: ScreenProps<'ResponseDetail'>) {
  const { questionnaireId, responseId } = route.params;
  const { t } = useTranslation('questionnaires');
  const query = useQuestionnaire(questionnaireId);

  return (
    <Screen>
      <ScreenHeader title={t('response.title')} />
      <QueryView query={query}>
        {questionnaire => <ResponseDetail questionnaire={questionnaire} responseId={responseId} />}
      </QueryView>
    </Screen>
  );
}
