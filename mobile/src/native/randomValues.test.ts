import { randomSource } from './randomValues';

// Node has its own `crypto.getRandomValues`. uuid resolves to an ES module in this environment.
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('uuid', () => ({}));

test.each([
  [0, 0],
  [0xffffffff, 1 - 2 ** -32],
])('maps the random integer %d to the fraction %d', (integer, expectedFraction) => {
  jest.spyOn(crypto, 'getRandomValues').mockImplementationOnce(array => array.fill(integer));

  expect(randomSource.getFraction()).toBe(expectedFraction);
});
