import type { Answers } from '@nabura/domain/answers';
import type { Question } from '@nabura/domain/questions';

const TITLE_MAX_LENGTH = 60;

/** Returns the first text or single choice, by which a list tells responses apart. */
export function findResponseTitle(questions: Question[], answers: Answers): string | undefined {
  const text = questions
    .map(question => answers[question.id])
    .filter(answer => typeof answer === 'string')
    .map(answer => answer.trim().replace(/\s+/g, ' '))
    .find(answer => answer !== '');

  const characters = [...(text ?? '')];
  return characters.length > TITLE_MAX_LENGTH
    ? `${characters.slice(0, TITLE_MAX_LENGTH).join('')}…`
    : text;
}
