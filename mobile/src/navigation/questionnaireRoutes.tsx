import type { PathConfigMap } from '@react-navigation/native';

import type { QuestionnaireOutline } from '../components/responses/responsePages';
import { useOutdatedResponseRecovery } from '../hooks/questionnaires/useOutdatedResponseRecovery';
import { useOwnResponseSubscriptions } from '../hooks/questionnaires/useOwnResponseSubscriptions';
import { QuestionnaireBuilderScreen } from '../screens/questionnaires/QuestionnaireBuilderScreen';
import { QuestionnairePreviewScreen } from '../screens/questionnaires/QuestionnairePreviewScreen';
import { QuestionnaireScreen } from '../screens/questionnaires/QuestionnaireScreen';
import { ResponseDetailScreen } from '../screens/questionnaires/ResponseDetailScreen';
import { ResponseFormScreen } from '../screens/questionnaires/ResponseFormScreen';
import { ResponseListScreen } from '../screens/questionnaires/ResponseListScreen';
import { ResultsScreen } from '../screens/questionnaires/ResultsScreen';
import { useListJoinedQuestionnairesQuery } from '../store/questionnairesApi';
import type { ResponseFilter } from '../store/responsesApi';
import { FORM_OPTIONS, Stack } from './stack';

export type QuestionnaireRoutes = {
  Questionnaire: { questionnaireId: string };
  /** Edits `questionnaireId`, or starts a new questionnaire from it when `isCopy` is set. */
  QuestionnaireBuilder: { projectId: string; questionnaireId?: string; isCopy?: boolean };
  QuestionnairePreview: { questionnaire: QuestionnaireOutline };
  ResponseForm: { questionnaireId: string; responseId: string };
  ResponseDetail: { questionnaireId: string; responseId: string };
  ResponseList: ResponseFilter;
  Results: { questionnaireId: string };
};

export const QUESTIONNAIRE_PATHS: PathConfigMap<QuestionnaireRoutes> = {
  Questionnaire: 'questionnaire/:questionnaireId',
  QuestionnaireBuilder: 'project/:projectId/new-questionnaire',
  Results: 'questionnaire/:questionnaireId/results',
};

export const questionnaireScreens = (
  <>
    <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
    <Stack.Screen name="Results" component={ResultsScreen} />
    <Stack.Screen name="ResponseDetail" component={ResponseDetailScreen} />
    <Stack.Screen name="ResponseList" component={ResponseListScreen} />
    <Stack.Group screenOptions={FORM_OPTIONS}>
      <Stack.Screen name="QuestionnaireBuilder" component={QuestionnaireBuilderScreen} />
      <Stack.Screen name="QuestionnairePreview" component={QuestionnairePreviewScreen} />
      <Stack.Screen name="ResponseForm" component={ResponseFormScreen} />
    </Stack.Group>
  </>
);

/** Runs for as long as the user is signed in. */
export function useQuestionnaireEffects(): void {
  useListJoinedQuestionnairesQuery();
  useOwnResponseSubscriptions();
  useOutdatedResponseRecovery();
}
