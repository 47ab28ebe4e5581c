import { boundingBoxParameterSchema, measureDistanceM, positionQuerySchema } from './geometry';

test('measures one degree of latitude on the mean Earth radius', () => {
  expect(measureDistanceM({ lat: 52, lng: 5 }, { lat: 53, lng: 5 })).toBeCloseTo(111_195.08, 1);
});

test('reads a subnormal coordinate as 0', () => {
  expect(positionQuerySchema.parse({ lat: '5e-324', lng: '-1e-200' })).toEqual({ lat: 0, lng: 0 });
});

test('rejects an empty coordinate parameter', () => {
  expect(positionQuerySchema.safeParse({ lat: '', lng: '5.1' }).success).toBe(false);
});

test('parses a bbox parameter with spaces after the commas', () => {
  expect(boundingBoxParameterSchema.parse('5.1, 52, 5.2, 52.1')).toEqual([5.1, 52, 5.2, 52.1]);
});

test.each(['5.2,52,5.1,52.1', '5.1,52,5.2', '5.1,,5.2,52.1', '5.1,52,5.2,91', 'a,b,c,d'])(
  'rejects the bbox parameter %s',
  text => {
    expect(boundingBoxParameterSchema.safeParse(text).success).toBe(false);
  },
);
