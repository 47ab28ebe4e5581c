import fc from 'fast-check';

import { adaptAnswers, createAnswersSchema, TEXT_ANSWER_MAX_LENGTH } from './answers';
import { QUESTION_KINDS } from './questions';

const QUESTION_ID = '0b0c7c0e-5d0a-4b53-9a53-3f6f1d1a2b3c';
const OPTIONS = ['Bomen', 'Bankjes', 'Speeltuin', 'Fontein'];

function buildQuestions(kind, options = OPTIONS) {
  return [{ id: QUESTION_ID, kind, prompt: 'Prompt', options, required: false }];
}

function parseAnswer(kind, answer) {
  return createAnswersSchema(buildQuestions(kind)).safeParse({ [QUESTION_ID]: answer });
}

test.each([[''], ['  '], [[]], [null]])(
  'drops the empty answer %j of an optional question',
  answer => {
    expect(parseAnswer('text', answer).data).toStrictEqual({});
  },
);

test('stores each chosen option once, in the order of the question', () => {
  expect(parseAnswer('multi', ['Fontein', 'Bomen', 'Fontein']).data).toEqual({
    [QUESTION_ID]: ['Bomen', 'Fontein'],
  });
});

test('counts a text answer in code points', () => {
  expect(parseAnswer('text', '🌳'.repeat(TEXT_ANSWER_MAX_LENGTH)).success).toBe(true);
  expect(parseAnswer('text', '🌳'.repeat(TEXT_ANSWER_MAX_LENGTH + 1)).success).toBe(false);
});

test('an adapted answer satisfies any edit of its question', () => {
  const answerArbitrary = fc.oneof(
    fc.constantFrom(...OPTIONS, { lat: 52, lng: 5 }, [QUESTION_ID]),
    fc.subarray(OPTIONS),
    fc.integer({ min: 1, max: 5 }),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...QUESTION_KINDS),
      fc.subarray(OPTIONS, { minLength: 2 }),
      answerArbitrary,
      (kind, options, answer) => {
        const questions = buildQuestions(kind, options);

        const answers = adaptAnswers(questions, { [QUESTION_ID]: answer, removedQuestion: 3 });

        expect(createAnswersSchema(questions).safeParse(answers).error).toBeUndefined();
      },
    ),
  );
});

test('adapting keeps the chosen options that remain', () => {
  const questions = buildQuestions('multi', ['Bomen', 'Speeltuin']);

  expect(adaptAnswers(questions, { [QUESTION_ID]: ['Bomen', 'Bankjes'] })).toEqual({
    [QUESTION_ID]: ['Bomen'],
  });
});

test('adapting keeps a text that is too long', () => {
  const answers = { [QUESTION_ID]: 'a'.repeat(TEXT_ANSWER_MAX_LENGTH + 1) };

  expect(adaptAnswers(buildQuestions('text'), answers)).toEqual(answers);
});
