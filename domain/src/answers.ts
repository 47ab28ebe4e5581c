import { z } from 'zod';

import { positionSchema } from './geometry';
import type { Position } from './geometry';
import { photoKeysSchema } from './media';
import { createTextSchema } from './primitives';
import { SCALE_VALUES } from './questions';
import type { Question } from './questions';

export const TEXT_ANSWER_MAX_LENGTH = 500;

/** The option's text, an array of options or photo keys, a scale value, a text or a position. */
export const answerSchema = z.union([z.string(), z.array(z.string()), z.number(), positionSchema]);
export type Answer = z.infer<typeof answerSchema>;

/** Answers by question id. An unanswered question has no entry. */
export type Answers = Partial<Record<string, Answer>>;

function createAnswerSchema({ kind, options }: Question): z.ZodType<Answer> {
  const allowedOptions = options ?? [];
  const optionSchema = z.string().trim().pipe(z.enum(allowedOptions));

  switch (kind) {
    case 'single':
      return optionSchema;
    case 'multi':
      return z
        .array(optionSchema)
        .transform(selection => allowedOptions.filter(option => selection.includes(option)));
    case 'scale':
      return z.literal(SCALE_VALUES);
    case 'text':
      return createTextSchema(1, TEXT_ANSWER_MAX_LENGTH);
    case 'photo':
      return photoKeysSchema;
    case 'location':
      return positionSchema;
  }
}

export function isEmptyAnswer(answer: Answer | null | undefined): boolean {
  if (typeof answer === 'string') {
    return answer.trim() === '';
  }
  return Array.isArray(answer) ? answer.length === 0 : answer === null || answer === undefined;
}

function omitEmptyAnswers(answers: Record<string, Answer | null>) {
  return Object.fromEntries(Object.entries(answers).filter(([, answer]) => !isEmptyAnswer(answer)));
}

/** Returns the schema of a complete set of answers. An issue's path starts with the question id. */
export function createAnswersSchema(questions: Question[]): z.ZodType<Answers> {
  const fields = questions.map(question => {
    const schema = createAnswerSchema(question);
    return [question.id, question.required ? schema : schema.optional()] as const;
  });
  return z.preprocess(omitEmptyAnswers, z.strictObject(Object.fromEntries(fields)));
}

function adaptAnswer(question: Question, answer: Answer | undefined): Answer | undefined {
  // A text that is too long is kept, so that the user can shorten it.
  if (question.kind === 'text' && typeof answer === 'string') {
    return answer;
  }
  if (question.kind === 'multi' && Array.isArray(answer)) {
    return question.options?.filter(option => answer.includes(option));
  }
  return createAnswerSchema(question).safeParse(answer).data;
}

/** Returns the part of a draft's `answers` that still applies after `questions` were edited. */
export function adaptAnswers(questions: Question[], answers: Answers): Answers {
  return Object.fromEntries(
    questions.map(question => [question.id, adaptAnswer(question, answers[question.id])]),
  );
}

/** Returns the options or photo keys in `answer`. */
export function getAnswerItems(answer: Answer | undefined): string[] {
  return Array.isArray(answer) ? answer : [];
}

export function getAnswerPosition(answer: Answer | undefined): Position | null {
  return typeof answer === 'object' && !Array.isArray(answer) ? answer : null;
}
