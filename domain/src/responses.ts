import { z } from 'zod';

import { answerSchema, getAnswerItems } from './answers';
import type { Answers } from './answers';
import { latitudeSchema, longitudeSchema, positionSchema } from './geometry';
import type { Position } from './geometry';
import { photoKeysSchema } from './media';
import { pageQuerySchema } from './pagination';
import { canModerateProject, canReadProject } from './permissions';
import { idSchema, timestampSchema } from './primitives';
import type { ProjectAccess } from './projects';
import type { Question } from './questions';
import { describeRule } from './validation';

/** Maps and previews show this many of the newest responses. Totals and exports cover all. */
export const RESPONSE_SAMPLE_SIZE = 1000;

const responseFieldsSchema = z.object({
  id: idSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  /** Null for a pin that was placed by hand. */
  accuracyM: z.number().min(0).nullable().default(null),
  photoKeys: photoKeysSchema.default([]),
});

/** `answers` must also satisfy the `createAnswersSchema` of the questionnaire. */
export const responseInputSchema = responseFieldsSchema
  .extend({
    answers: z.record(idSchema, answerSchema.nullish()),
    /** When the user finished the response, which may be days before it is sent. */
    completedAt: timestampSchema.nullish(),
  })
  .refine(
    ({ lat, lng }) => (lat === null) === (lng === null),
    describeRule('incompletePosition', 'must be sent together with lng', ['lat']),
  );
export type ResponseInput = z.infer<typeof responseInputSchema>;

const responseContentSchema = responseFieldsSchema.extend({
  questionnaireId: idSchema,
  answers: z.record(idSchema, answerSchema.optional()),
  completedAt: timestampSchema,
});
export type ResponseContent = z.infer<typeof responseContentSchema>;

export const submittedResponseSchema = responseContentSchema.extend({
  /** A surveyor's display name, or a resident's pseudonym. */
  respondent: z.string(),
  status: z.literal('submitted'),
  submittedAt: timestampSchema,
});
export type SubmittedResponse = z.infer<typeof submittedResponseSchema>;

export const responsePinSchema = positionSchema.extend({ id: idSchema });
export type ResponsePin = z.infer<typeof responsePinSchema>;

/** Query of `GET /questionnaires/:id/responses`. */
export const responseListQuerySchema = pageQuerySchema.extend({
  /** Keeps the responses that answer this question. */
  questionId: idSchema.optional(),
});
export type ResponseListQuery = z.infer<typeof responseListQuerySchema>;

export function canReadResponse(
  response: { userId: string },
  access: ProjectAccess,
  userId: string,
): boolean {
  return canReadProject(access) && (response.userId === userId || canModerateProject(access));
}

/** Returns the response's own photos and then those of its answers, each key once. */
export function listResponsePhotoKeys(
  questions: Question[],
  { answers, photoKeys }: { answers: Answers; photoKeys: string[] },
): string[] {
  const answerKeys = questions
    .filter(question => question.kind === 'photo')
    .flatMap(question => getAnswerItems(answers[question.id]));
  return [...new Set([...photoKeys, ...answerKeys])];
}

export function listResponsePins(
  responses: ResponseContent[],
  getPosition: (response: ResponseContent) => Position | null,
): ResponsePin[] {
  return responses.flatMap(response => {
    const position = getPosition(response);
    return position ? [{ id: response.id, ...position }] : [];
  });
}
