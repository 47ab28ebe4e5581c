import { DEGREE_LENGTH_M } from '@nabura/domain/edges';
import { countPoints } from '@nabura/domain/traces';

import { createFakeKeyValueStore } from '../../../../test/fakePlatform/fakeStorage';
import { MAX_LIVE_VERTEX_COUNT } from '../../location/liveLine';
import { openRecordStorage } from '../../offline/recordStorage';
import { createRecorder } from './recorder';
import { readRecordedPoints } from './recordingStorage';

/** A zigzag to the north, which simplification cannot reduce to a straight line at once. */
function buildSample(index) {
  const lat = 52 + (index * 10) / DEGREE_LENGTH_M;
  return { lat, lng: 5 + (index % 3) / 5000, accuracyM: 8, timestampMs: index * 5000 };
}

async function recordSamples(samples) {
  const keyValueStore = createFakeKeyValueStore();
  const writeLengths = [];
  const setItem = (key, value) => {
    writeLengths.push(value.length);
    return keyValueStore.setItem(key, value);
  };

  const recorder = createRecorder(
    await openRecordStorage({ ...keyValueStore, setItem }, 'account'),
    'trip',
    0,
  );
  for (const sample of samples) {
    await recorder.addSample(sample);
  }

  const storedPoints = readRecordedPoints(
    await openRecordStorage(keyValueStore, 'account'),
    'trip',
  );
  return { state: recorder.getState(), storedPoints, writeLengths };
}

function recordZigzag(length) {
  return recordSamples(Array.from({ length }, (_, index) => buildSample(index)));
}

test('stores every point as it arrives, in order across chunks', async () => {
  const { storedPoints } = await recordZigzag(620);

  expect(storedPoints.map(point => Date.parse(point.t) / 5000)).toEqual([...Array(620).keys()]);
});

test('draws one unbroken line from the first point to the last', async () => {
  const { state, storedPoints } = await recordZigzag(170);

  expect(state.earlierLine.shared).toHaveLength(1);
  expect(storedPoints[0]).toMatchObject(state.earlierLine.shared[0][0]);
  expect(storedPoints[149]).toMatchObject(state.earlierLine.shared[0].at(-1));
  expect(state.recentLine.shared).toEqual([storedPoints.slice(149)]);
});

test('erases the stored chunks of a start that proves wrong', async () => {
  const samples = Array.from({ length: 130 }, (_, index) =>
    index < 60 ? { ...buildSample(index), lat: 40, lng: 0 } : buildSample(index),
  );

  const { storedPoints } = await recordSamples(samples);

  expect(storedPoints.map(point => Math.round(point.lat))).toEqual(Array(70).fill(52));
});

describe('at 10,000 points', () => {
  let result;

  beforeAll(async () => {
    result = await recordZigzag(10_000);
  });

  test('a sample writes as much as it did at 100 points', () => {
    const earlyLength = Math.max(...result.writeLengths.slice(0, 100));

    expect(result.writeLengths).toHaveLength(10_000);
    expect(Math.max(...result.writeLengths)).toBeLessThan(earlyLength * 1.05);
  });

  test('the live line has a bounded vertex count', () => {
    expect(countPoints(result.state.earlierLine.shared)).toBeLessThanOrEqual(MAX_LIVE_VERTEX_COUNT);
    expect(countPoints(result.state.recentLine.shared)).toBe(51);
  });
});
