import { createAnswersSchema, isEmptyAnswer } from '@nabura/domain/answers';
import type { QuestionnaireInput } from '@nabura/domain/questionnaires';
import type { Question } from '@nabura/domain/questions';

import type { ResponseDraft } from '../../store/responseDrafts';

/** What the form needs of a questionnaire, which the builder's preview can supply too. */
export type QuestionnaireOutline = Pick<
  QuestionnaireInput,
  'projectId' | 'title' | 'isSurvey' | 'questions'
>;

/** The `site` page takes a survey response's own position and photos. */
export type ResponsePage =
  | { type: 'site' }
  | { type: 'question'; question: Question; questionNumber: number }
  | { type: 'review' };

export type PageProblem = 'positionMissing' | 'answerMissing' | 'textInvalid';

export function listPages({ isSurvey, questions }: QuestionnaireOutline): ResponsePage[] {
  const sitePages: ResponsePage[] = isSurvey ? [{ type: 'site' }] : [];
  const questionPages = questions.map((question, index): ResponsePage => ({
    type: 'question',
    question,
    questionNumber: index + 1,
  }));
  return [...sitePages, ...questionPages, { type: 'review' }];
}

/** Returns what blocks submission on `page`. The answers of `draft` must be adapted already. */
export function findPageProblem(
  page: ResponsePage,
  draft: Pick<ResponseDraft, 'answers' | 'lat'>,
): PageProblem | null {
  if (page.type !== 'question') {
    return page.type === 'site' && draft.lat === null ? 'positionMissing' : null;
  }

  const { question } = page;
  const answer = draft.answers[question.id];
  if (createAnswersSchema([question]).safeParse({ [question.id]: answer }).success) {
    return null;
  }
  return isEmptyAnswer(answer) ? 'answerMissing' : 'textInvalid';
}
