import { z } from 'zod';

import { canModerateProject, canParticipateInProject } from './permissions';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { projectAccessSchema } from './projects';
import { questionsSchema } from './questions';
import { DAY_MS } from './time';
import { describeRule } from './validation';

export const QUESTIONNAIRE_TITLE_MAX_LENGTH = 80;

/** How long after `closesAt` a survey still accepts a response that was completed in time. */
export const SURVEY_GRACE_PERIOD_MS = 7 * DAY_MS;

const editableQuestionnaireSchema = z.object({
  title: createTextSchema(3, QUESTIONNAIRE_TITLE_MAX_LENGTH),
  isSurvey: z.boolean(),
  questions: questionsSchema,
  opensAt: timestampSchema,
  closesAt: timestampSchema.nullable(),
});

/** The fields that cannot change once a response exists. */
export const LOCKED_QUESTIONNAIRE_FIELDS = ['questions', 'isSurvey', 'opensAt'] as const;

export const questionnaireInputSchema = editableQuestionnaireSchema
  .extend({
    id: idSchema,
    projectId: idSchema,
    isSurvey: z.boolean().default(false),
    closesAt: timestampSchema.nullable().default(null),
  })
  .refine(
    ({ opensAt, closesAt }) => closesAt === null || closesAt > opensAt,
    describeRule('closingOrder', 'must be later than opensAt', ['closesAt']),
  );
export type QuestionnaireInput = z.infer<typeof questionnaireInputSchema>;

/** The updated questionnaire must also satisfy `questionnaireInputSchema`. */
export const questionnaireUpdateSchema = editableQuestionnaireSchema
  .extend({ areResultsPublished: z.boolean() })
  .partial();
export type QuestionnaireUpdate = z.infer<typeof questionnaireUpdateSchema>;

export const questionnaireSchema = editableQuestionnaireSchema.extend({
  id: idSchema,
  projectId: idSchema,
  projectTitle: z.string(),
  projectAccess: projectAccessSchema,
  /** Whether members see the totals of the choice and scale questions. */
  areResultsPublished: z.boolean(),
  responseCount: z.int(),
  /** The number of the caller's responses. */
  ownResponseCount: z.int(),
  createdBy: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Questionnaire = z.infer<typeof questionnaireSchema>;

export type QuestionnaireStatus = 'scheduled' | 'open' | 'closed';

type QuestionnaireRules = Pick<
  Questionnaire,
  'isSurvey' | 'opensAt' | 'closesAt' | 'projectAccess'
>;

export function getQuestionnaireStatus(
  { opensAt, closesAt, projectAccess }: QuestionnaireRules,
  timeMs: number,
): QuestionnaireStatus {
  if (projectAccess.status === 'closed' || (closesAt !== null && timeMs >= Date.parse(closesAt))) {
    return 'closed';
  }
  return timeMs < Date.parse(opensAt) ? 'scheduled' : 'open';
}

/** Returns whether a response that was completed at `completedAtMs` may still arrive at `nowMs`. */
export function isResponseInTime(
  questionnaire: QuestionnaireRules,
  completedAtMs: number,
  nowMs: number,
): boolean {
  const isInGracePeriod =
    questionnaire.isSurvey &&
    completedAtMs <= nowMs &&
    getQuestionnaireStatus(questionnaire, completedAtMs) === 'open' &&
    getQuestionnaireStatus(questionnaire, nowMs - SURVEY_GRACE_PERIOD_MS) !== 'closed';

  return isInGracePeriod || getQuestionnaireStatus(questionnaire, nowMs) === 'open';
}

export function isQuestionnaireLocked({ responseCount }: Questionnaire): boolean {
  return responseCount > 0;
}

export function canAnswerQuestionnaire({ isSurvey, projectAccess }: QuestionnaireRules): boolean {
  return canParticipateInProject(projectAccess) && (!isSurvey || projectAccess.role !== 'member');
}

export function canReadTotals({ areResultsPublished, projectAccess }: Questionnaire): boolean {
  return canModerateProject(projectAccess) || (areResultsPublished && projectAccess.role !== null);
}
