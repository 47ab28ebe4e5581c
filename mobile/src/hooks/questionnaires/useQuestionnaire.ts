import { getQuestionnaireStatus } from '@nabura/domain/questionnaires';
import type { Questionnaire, QuestionnaireStatus } from '@nabura/domain/questionnaires';

import type { QueryState } from '../../components/states/QueryView';
import { usePlatform } from '../../context/PlatformContext';
import {
  useGetQuestionnaireQuery,
  useListJoinedQuestionnairesQuery,
} from '../../store/questionnairesApi';

/** Prefers the entry in the list of joined questionnaires, which is kept current for offline use. */
export function useQuestionnaire(id: string): QueryState<Questionnaire> {
  const listQuery = useListJoinedQuestionnairesQuery();
  const listEntry = listQuery.data?.find(questionnaire => questionnaire.id === id);
  const detailQuery = useGetQuestionnaireQuery(id, { skip: listEntry !== undefined });

  return listEntry ? { ...listQuery, currentData: listEntry } : detailQuery;
}

export function useQuestionnaireStatus(questionnaire: Questionnaire): QuestionnaireStatus {
  return getQuestionnaireStatus(questionnaire, usePlatform().clock.getTimeMs());
}
