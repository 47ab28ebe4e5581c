import { createFormatters } from './formatters';
import { selectLanguage } from './languages';
import { createTranslator } from './translations';

const clock = { getTimeMs: () => Date.parse('2027-01-08T12:00:00Z') };

function createFormattersFor(language) {
  return createFormatters(language, createTranslator(language).t, clock);
}

test.each([
  ['en', 347, '350\u00A0m'],
  ['en', 997, '1.0\u00A0km'],
  ['nl', 4240, '4,2\u00A0km'],
  ['de', 1_234_000, '1.234\u00A0km'],
])('formats a distance in %s of %d m as %s', (language, distanceM, expected) => {
  expect(createFormattersFor(language).formatDistance(distanceM)).toBe(expected);
});

test.each([
  ['2027-01-08T12:05:00Z', 'just now'],
  ['2027-01-08T11:01:00Z', '59\u00A0min'],
  ['2027-01-07T12:01:00Z', '23\u00A0h'],
  ['2027-01-07T08:00:00Z', 'yesterday'],
  ['2027-01-06T22:00:00Z', '2\u00A0days'],
  ['2026-12-24T12:00:00Z', '24\u00A0Dec'],
  ['2026-01-24T12:00:00Z', '24\u00A0Jan\u00A02026'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(createFormattersFor('en').formatAge(instant)).toBe(expected);
});

test.each([
  ['en', '30\u00A0Dec 2026'],
  ['de', '30.\u00A0Dez. 2026'],
])('keeps day and month on one line in %s', (language, expected) => {
  expect(createFormattersFor(language).formatDate('2026-12-30T12:00:00Z')).toBe(expected);
});

test.each([
  [['tr-TR', 'fr-BE', 'nl-BE'], 'fr'],
  [['tr-TR'], 'en'],
])('selects for the locales %j the language %s', (locales, expected) => {
  expect(selectLanguage(locales)).toBe(expected);
});
