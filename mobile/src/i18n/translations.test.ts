import { createTranslator, resources } from './translations';

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function mapKeysToPlaceholders(language) {
  return Object.fromEntries(
    flattenStrings(resources[language]).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}|<\w+>/g) ?? []).sort(),
    ]),
  );
}

test.each(['nl', 'de', 'fr'])('%s has the keys and placeholders of English', language => {
  expect(mapKeysToPlaceholders(language)).toEqual(mapKeysToPlaceholders('en'));
});

test.each(['nl', 'de', 'fr', 'en'])('%s has no empty string', language => {
  expect(flattenStrings(resources[language]).filter(([, text]) => text === '')).toEqual([]);
});

test('falls back to English for a missing string', () => {
  const translator = createTranslator('fr').cloneInstance({ forkResourceStore: true });
  translator.addResource('en', 'sample', 'greeting', 'Hello');

  expect(translator.t('sample:greeting')).toBe('Hello');
});

test('uses the singular for a count of 0 in French', () => {
  expect(createTranslator('fr').t('contributions:commentCount', { count: 0 })).toBe(
    '0\u00A0commentaire',
  );
});
