import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { SubmittedResponse } from '@nabura/domain/responses';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListOrMap } from '../../components/responses/ListOrMap';
import { ResponseCard } from '../../components/responses/ResponseCard';
import { AnswerCard } from '../../components/results/AnswerCard';
import { AnswerPhotoList } from '../../components/results/AnswerPhotoList';
import { ResultMap } from '../../components/results/ResultMap';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useQuestionnaire } from '../../hooks/questionnaires/useQuestionnaire';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetResultsQuery } from '../../store/questionnairesApi';
import { useListResponsesInfiniteQuery } from '../../store/responsesApi';

function ResponseBrowser({
  questionnaire,
  questionId,
}: {
  questionnaire: Questionnaire;
  questionId: string | undefined;
}) {
  const { t } = useTranslation('results');
  const { id: questionnaireId, title, questions } = questionnaire;
  const query = useListResponsesInfiniteQuery({ questionnaireId, questionId });
  const { currentData: results } = useGetResultsQuery(questionnaireId);

  const question = questions.find(({ id }) => id === questionId);
  const questionResult = results?.questions.find(result => result.question.id === questionId);
  const pins = (questionResult ?? results)?.pins ?? [];

  function renderResponse({ item }: { item: SubmittedResponse }) {
    return question ? (
      <AnswerCard question={question} response={item} />
    ) : (
      <ResponseCard questions={questions} response={item} label={item.respondent} />
    );
  }

  const header = (
    <AppText role="heading" variant="subheading">
      {question?.prompt ?? title}
    </AppText>
  );
  const emptyView = (
    <EmptyView icon="bar-chart-outline" title={t('empty.title')} message={t('empty.message')} />
  );

  if (question?.kind === 'photo') {
    return (
      <AnswerPhotoList
        query={query}
        questionId={question.id}
        header={header}
        emptyView={emptyView}
      />
    );
  }

  const list = (
    <PagedList
      query={query}
      ListHeaderComponent={header}
      renderItem={renderResponse}
      emptyView={emptyView}
    />
  );
  if (pins.length === 0) {
    return list;
  }
  return <ListOrMap list={list} map={<ResultMap questionnaire={questionnaire} pins={pins} />} />;
}

/** For organisers: every response, or every answer to one question. */
export function ResponseListScreen({ route }: ScreenProps<'ResponseList'>) {
  const { questionnaireId, questionId } = route.params;
  const { t } = useTranslation('results');
  const query = useQuestionnaire(questionnaireId);

  return (
    <Screen>
      <ScreenHeader title={t(questionId ? 'answers' : 'responses')} />
      <QueryView query={query}>
        {questionnaire => <ResponseBrowser questionnaire={questionnaire} questionId={questionId} />}
      </QueryView>
    </Screen>
  );
}
