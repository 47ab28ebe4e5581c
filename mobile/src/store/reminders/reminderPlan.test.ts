import { MAX_REMINDER_COUNT } from '@nabura/domain/reminders';
import { DAY_MS } from '@nabura/domain/time';
import fc from 'fast-check';

import { planReminders } from './reminderPlan';

const NOW_MS = Date.parse('2027-01-11T10:00+01:00');

function listFireTimesMs(reminders) {
  return planReminders(reminders, NOW_MS).map(({ fireAtMs }) => fireAtMs);
}

test.each([
  ['event', '2027-01-16T09:30+01:00', ['2027-01-15T18:00+01:00', '2027-01-16T08:30+01:00']],
  ['event', '2027-01-11T19:00+01:00', ['2027-01-11T18:00+01:00']],
  ['event', '2027-01-11T10:30+01:00', []],
  ['event', '2027-03-28T10:00+02:00', ['2027-03-27T18:00+01:00', '2027-03-28T09:00+02:00']],
  ['challenge', '2027-01-16T23:59+01:00', ['2027-01-15T18:00+01:00', '2027-01-16T20:59+01:00']],
  ['challenge', '2027-01-17T00:00+01:00', ['2027-01-16T18:00+01:00']],
  ['questionnaire', '2027-01-16T09:00+01:00', ['2027-01-15T18:00+01:00']],
])('plans the %s due at %s for %j', (subjectType, dueAt, expectedTimes) => {
  expect(listFireTimesMs([{ subjectType, dueAt }])).toEqual(expectedTimes.map(Date.parse));
});

describe('for any reminders', () => {
  const reminderLists = fc.array(
    fc.record({
      subjectType: fc.constantFrom('event', 'challenge', 'questionnaire'),
      dueAt: fc
        .integer({ min: NOW_MS - DAY_MS, max: NOW_MS + 365 * DAY_MS })
        .map(timeMs => new Date(timeMs).toISOString()),
    }),
    { maxLength: 80, size: 'max' },
  );

  test('each notification fires after now and before its subject is due', () => {
    fc.assert(
      fc.property(reminderLists, reminders => {
        const mistimedEntries = planReminders(reminders, NOW_MS).filter(
          ({ reminder, fireAtMs }) => fireAtMs <= NOW_MS || fireAtMs >= Date.parse(reminder.dueAt),
        );

        expect(mistimedEntries).toEqual([]);
      }),
    );
  });

  test("the plan keeps the earliest notifications that fit within the platform's limit", () => {
    fc.assert(
      fc.property(reminderLists, reminders => {
        const allTimesMs = reminders
          .flatMap(reminder => listFireTimesMs([reminder]))
          .sort((first, second) => first - second);

        expect(listFireTimesMs(reminders)).toEqual(allTimesMs.slice(0, MAX_REMINDER_COUNT));
      }),
    );
  });
});
