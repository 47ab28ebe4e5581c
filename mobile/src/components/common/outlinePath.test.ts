import { buildOutlinePath } from './outlinePath';

test('draws a square at latitude 60 with equal sides', () => {
  const line = [
    [0, 59.5],
    [2, 59.5],
    [2, 60.5],
  ];

  expect(buildOutlinePath([line], 118, 58)).toBe('M39 49L79 49L79 9');
});

test('leaves the gap between two lines open', () => {
  const lines = [
    [
      [0, 0],
      [1, 0],
    ],
    [
      [3, 0],
      [4, 0],
    ],
  ];

  expect(buildOutlinePath(lines, 58, 20)).toBe('M9 10L19 10M39 10L49 10');
});
