import { createTextSchema, timestampSchema } from './primitives';

describe('createTextSchema', () => {
  const titleSchema = createTextSchema(3, 80);

  test('trims before it counts the length', () => {
    expect(titleSchema.parse(`  ${'a'.repeat(80)}\n`)).toBe('a'.repeat(80));
  });

  test('counts an emoji as one character', () => {
    expect(titleSchema.safeParse(`${'a'.repeat(79)}🌳`).success).toBe(true);
  });

  test.each([
    ['81 code points', `${'a'.repeat(80)}🌳`],
    ['2 code points in 4 UTF-16 units', '🌳🌳'],
    ['a NUL character', 'abc\0'],
    ['an unpaired surrogate', 'abc\uD83C'],
  ])('rejects %s', (_description, text) => {
    expect(titleSchema.safeParse(text).success).toBe(false);
  });
});

describe('timestampSchema', () => {
  test.each(['2027-03-27T23:15Z', '2027-03-27T23:15:00Z', '2027-03-28T00:15:00+01:00'])(
    'normalises %s to UTC with milliseconds',
    text => {
      expect(timestampSchema.parse(text)).toBe('2027-03-27T23:15:00.000Z');
    },
  );

  test.each(['2027-03-28T00:15:00', '0000-01-01T00:00:00Z', 'tomorrow'])('rejects %s', text => {
    expect(timestampSchema.safeParse(text).success).toBe(false);
  });
});
