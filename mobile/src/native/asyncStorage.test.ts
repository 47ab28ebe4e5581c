import { createKeyValueStore } from './asyncStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('returns stored values, and null for a removed key', async () => {
  const store = createKeyValueStore('values');
  await store.setItem('first', '1');
  await store.setItem('second', '2');

  await store.removeMany(['second']);

  expect(await store.getMany(['first', 'second'])).toEqual({ first: '1', second: null });
});

test('keeps the keys of two databases apart', async () => {
  await createKeyValueStore('first').setItem('key', 'value');

  expect(await createKeyValueStore('second').getAllKeys()).toEqual([]);
});
