import fc from 'fast-check';

import { applyRsvp, RSVP_ANSWERS } from './events';

test('applyRsvp counts the caller once, under their last answer', () => {
  const answerLists = fc.array(fc.constantFrom(...RSVP_ANSWERS), { minLength: 1 });

  fc.assert(
    fc.property(fc.nat(), fc.nat(), answerLists, (goingCount, maybeCount, answers) => {
      const lastAnswer = answers.at(-1);

      const attendance = answers.reduce(applyRsvp, { goingCount, maybeCount, rsvpAnswer: null });

      expect(attendance).toEqual({
        rsvpAnswer: lastAnswer,
        goingCount: lastAnswer === 'going' ? goingCount + 1 : goingCount,
        maybeCount: lastAnswer === 'maybe' ? maybeCount + 1 : maybeCount,
      });
    }),
  );
});
