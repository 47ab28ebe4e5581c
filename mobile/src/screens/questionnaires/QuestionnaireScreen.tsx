import { canEditProject } from '@nabura/domain/permissions';
import { canAnswerQuestionnaire } from '@nabura/domain/questionnaires';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { OrganiserMenuButton } from '../../components/questionnaires/OrganiserMenuButton';
import { QuestionnaireOverview } from '../../components/questionnaires/QuestionnaireOverview';
import { QueryView } from '../../components/states/QueryView';
import { SurveyOverview } from '../../components/surveys/SurveyOverview';
import { useQuestionnaire } from '../../hooks/questionnaires/useQuestionnaire';
import type { ScreenProps } from '../../navigation/routeTypes';

/** A former surveyor keeps the list of their responses. */
function isFieldwork(questionnaire: Questionnaire): boolean {
  return (
    questionnaire.isSurvey &&
    (canAnswerQuestionnaire(questionnaire) || questionnaire.ownResponseCount > 0)
  );
}

export function QuestionnaireScreen({ route }: ScreenProps<'Questionnaire'>) {
  const { t } = useTranslation('questionnaires');
  const query = useQuestionnaire(route.params.questionnaireId);

  function renderContent(questionnaire: Questionnaire) {
    const typeLabel = t(questionnaire.isSurvey ? 'states.survey' : 'title');

    return (
      <>
        <ScreenHeader title={isFieldwork(questionnaire) ? questionnaire.title : typeLabel}>
          {canEditProject(questionnaire.projectAccess) && (
            <OrganiserMenuButton questionnaire={questionnaire} />
          )}
        </ScreenHeader>
        {isFieldwork(questionnaire) ? (
          <SurveyOverview questionnaire={questionnaire} />
        ) : (
          <QuestionnaireOverview questionnaire={questionnaire} onRefresh={query.refetch} />
        )}
      </>
    );
  }

  return (
    <Screen>
      <QueryView query={query} placeholderHeader={<ScreenHeader title={t('title')} />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
