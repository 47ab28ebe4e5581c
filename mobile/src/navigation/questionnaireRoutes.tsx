import type { PathConfigMap } from '@react-navigation/native';

export type QuestionnaireRoutes = {
  Questionnaire: { questionnaireId: string };
  QuestionnaireBuilder: { projectId: string; questionnaireId?: string };
  ResponseDetail: { questionnaireId: string; responseId: string };
};

export const QUESTIONNAIRE_PATHS: PathConfigMap<QuestionnaireRoutes> = {};

export const questionnaireScreens = <></>;

/** Runs for as long as the user is signed in. */
export function useQuestionnaireEffects(): void {}
