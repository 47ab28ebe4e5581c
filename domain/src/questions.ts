import { z } from 'zod';

import { createTextSchema, idSchema } from './primitives';
import { describeRule } from './validation';

export const QUESTION_KINDS = ['single', 'multi', 'scale', 'text', 'photo', 'location'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export const MAX_QUESTION_COUNT = 100;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 30;
export const PROMPT_MAX_LENGTH = 200;
export const OPTION_MAX_LENGTH = 100;
export const SCALE_LABEL_MAX_LENGTH = 40;
export const SCALE_VALUES = [1, 2, 3, 4, 5];

export function isChoiceKind(kind: QuestionKind): boolean {
  return kind === 'single' || kind === 'multi';
}

const optionsSchema = z
  .array(createTextSchema(1, OPTION_MAX_LENGTH))
  .max(MAX_OPTION_COUNT, { abort: true })
  .superRefine((options, context) => {
    options.forEach((option, index) => {
      if (options.indexOf(option) < index) {
        const rule = describeRule('duplicateOption', 'must differ from the other options', [index]);
        context.addIssue({ code: 'custom', ...rule });
      }
    });
  });

export const questionSchema = z
  .object({
    id: idSchema,
    kind: z.enum(QUESTION_KINDS),
    prompt: createTextSchema(1, PROMPT_MAX_LENGTH),
    options: optionsSchema.nullish(),
    required: z.boolean().default(false),
    /** The meaning of the lowest and the highest value of a scale. */
    minLabel: createTextSchema(0, SCALE_LABEL_MAX_LENGTH).optional(),
    maxLabel: createTextSchema(0, SCALE_LABEL_MAX_LENGTH).optional(),
  })
  .refine(
    ({ kind, options }) => !isChoiceKind(kind) || (options?.length ?? 0) >= MIN_OPTION_COUNT,
    describeRule(
      'optionsRequired',
      `must hold at least ${MIN_OPTION_COUNT} options when kind is single or multi`,
      ['options'],
    ),
  )
  .refine(
    ({ kind, options }) => isChoiceKind(kind) || !options?.length,
    describeRule('optionsNotAllowed', 'must be empty unless kind is single or multi', ['options']),
  );
export type Question = z.infer<typeof questionSchema>;

export const questionsSchema = z
  .array(questionSchema)
  .min(1)
  .max(MAX_QUESTION_COUNT)
  .refine(
    questions => new Set(questions.map(question => question.id)).size === questions.length,
    describeRule('duplicateQuestionId', 'must not contain an id twice'),
  );
