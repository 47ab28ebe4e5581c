import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ResultsContent } from '../../components/results/ResultsContent';
import { ResultsSkeleton } from '../../components/results/ResultsSkeleton';
import { QueryView } from '../../components/states/QueryView';
import { useQuestionnaire } from '../../hooks/questionnaires/useQuestionnaire';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetResultsQuery } from '../../store/questionnairesApi';

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  const { questionnaireId } = route.params;
  const { t } = useTranslation('results');
  const questionnaireQuery = useQuestionnaire(questionnaireId);
  const resultsQuery = useGetResultsQuery(questionnaireId);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryView query={questionnaireQuery} skeleton={<ResultsSkeleton />}>
        {questionnaire => (
          <QueryView query={resultsQuery} skeleton={<ResultsSkeleton />}>
            {results => (
              <ResultsContent
                questionnaire={questionnaire}
                results={results}
                onRefresh={resultsQuery.refetch}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
