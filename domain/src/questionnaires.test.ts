import fc from 'fast-check';

import { canAnswerQuestionnaire, getQuestionnaireStatus, isResponseInTime } from './questionnaires';
import { DAY_MS } from './time';

const OPENING_DAY = 5;
const CLOSING_DAY = 10;

function buildQuestionnaire(isSurvey, access = {}) {
  return {
    isSurvey,
    opensAt: new Date(OPENING_DAY * DAY_MS).toISOString(),
    closesAt: new Date(CLOSING_DAY * DAY_MS).toISOString(),
    projectAccess: { status: 'active', role: 'member', isBanned: false, ...access },
  };
}

test('a response completed while open may arrive until closing, or 7 days later in a survey', () => {
  const completionDayArbitrary = fc.integer({ min: OPENING_DAY, max: CLOSING_DAY - 1 });

  fc.assert(
    fc.property(
      fc.boolean(),
      completionDayArbitrary,
      fc.nat(15),
      (isSurvey, completionDay, delayDays) => {
        const arrivalDay = completionDay + delayDays;
        const deadlineDay = CLOSING_DAY + (isSurvey ? 7 : 0);

        expect(
          isResponseInTime(
            buildQuestionnaire(isSurvey),
            completionDay * DAY_MS,
            arrivalDay * DAY_MS,
          ),
        ).toBe(arrivalDay < deadlineDay);
      },
    ),
  );
});

test('closing a project closes its questionnaires', () => {
  const questionnaire = buildQuestionnaire(false, { status: 'closed' });

  expect(getQuestionnaireStatus(questionnaire, OPENING_DAY * DAY_MS)).toBe('closed');
});

test.each([
  { isSurvey: false, expectedRoles: ['member', 'surveyor', 'organiser'] },
  { isSurvey: true, expectedRoles: ['surveyor', 'organiser'] },
])('$expectedRoles may answer when isSurvey is $isSurvey', ({ isSurvey, expectedRoles }) => {
  const roles = [null, 'member', 'surveyor', 'organiser'].filter(role =>
    canAnswerQuestionnaire(buildQuestionnaire(isSurvey, { role })),
  );

  expect(roles).toEqual(expectedRoles);
});
