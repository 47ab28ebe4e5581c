import { z } from 'zod';

import { photoKeySchema } from './media';
import { idSchema, timestampSchema } from './primitives';
import { questionSchema } from './questions';
import { responsePinSchema } from './responses';

/** How often an option or a scale value was chosen. */
const answerTotalSchema = z.object({ value: z.union([z.string(), z.int()]), count: z.int() });
export type AnswerTotal = z.infer<typeof answerTotalSchema>;

const textAnswerSchema = z.object({
  responseId: idSchema,
  respondent: z.string(),
  text: z.string(),
  completedAt: timestampSchema,
});

/** A list is empty unless it applies to the question's kind. All but `totals` are newest first. */
const questionResultSchema = z.object({
  question: questionSchema,
  answerCount: z.int(),
  totals: z.array(answerTotalSchema),
  texts: z.array(textAnswerSchema),
  photoKeys: z.array(photoKeySchema),
  pins: z.array(responsePinSchema),
});
export type QuestionResult = z.infer<typeof questionResultSchema>;

/** A member gets the choice and scale questions only. */
export const resultsSchema = z.object({
  responseCount: z.int(),
  memberCount: z.int(),
  questions: z.array(questionResultSchema),
  /** The positions and photos that survey responses hold besides their answers. */
  pins: z.array(responsePinSchema),
  photoKeys: z.array(photoKeySchema),
});
export type Results = z.infer<typeof resultsSchema>;

/** Returns the mean of a scale question that has at least one answer. */
export function calculateScaleMean({ totals, answerCount }: QuestionResult): number {
  return totals.reduce((sum, { value, count }) => sum + Number(value) * count, 0) / answerCount;
}
