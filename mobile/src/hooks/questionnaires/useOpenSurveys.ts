import { canAnswerQuestionnaire, getQuestionnaireStatus } from '@nabura/domain/questionnaires';
import type { Questionnaire } from '@nabura/domain/questionnaires';

import { usePlatform } from '../../context/PlatformContext';
import { questionnairesApi } from '../../store/questionnairesApi';

/** Returns the surveys that the user can answer now. It starts no request. */
export function useOpenSurveys(): Questionnaire[] {
  const nowMs = usePlatform().clock.getTimeMs();
  const { data = [] } = questionnairesApi.endpoints.listJoinedQuestionnaires.useQueryState();

  return data
    .filter(questionnaire => questionnaire.isSurvey && canAnswerQuestionnaire(questionnaire))
    .filter(survey => getQuestionnaireStatus(survey, nowMs) === 'open');
}
