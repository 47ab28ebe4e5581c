import type { TracePoint } from '@nabura/domain/traces';

import { EMPTY_LINE, extendLine } from '../../location/liveLine';
import type { TripLine } from '../../location/liveLine';
import { createSampler } from '../../location/sampling';
import type { RecordStorage } from '../../offline/recordStorage';
import type { LocationSample } from '../../platform/location';
import { createEmitter } from '../../platform/subscriptions';
import { trimAtCurrentZones } from './privacyZoneStorage';
import { removeRecordedPoints, storeChunk } from './recordingStorage';

/** A sample stores and draws the current chunk only, so its cost does not grow with the trip. */
const CHUNK_POINT_COUNT = 50;
/** At least 20 hours or 150 km. It keeps the outbox item under Android's 2 MB limit for a value. */
export const MAX_RECORDED_POINT_COUNT = 15_000;

export interface RecorderState {
  /** Also a sample that did not become a point. */
  lastSample: LocationSample | null;
  firstPoint: TracePoint | null;
  lastPoint: TracePoint | null;
  distanceM: number;
  /** The completed chunks. It is the same object until another chunk is complete. */
  earlierLine: TripLine;
  /** The current chunk. */
  recentLine: TripLine;
}

const INITIAL_STATE: RecorderState = {
  lastSample: null,
  firstPoint: null,
  lastPoint: null,
  distanceM: 0,
  earlierLine: EMPTY_LINE,
  recentLine: EMPTY_LINE,
};

export type Recorder = ReturnType<typeof createRecorder>;

/** Turns the samples of one recording into stored points and a live line. */
export function createRecorder(storage: RecordStorage, recordingId: string, startTimeMs: number) {
  const sampler = createSampler(startTimeMs);
  const changes = createEmitter();

  let state = INITIAL_STATE;
  let chunkIndex = 0;
  let chunkPoints: TracePoint[] = [];
  /** The last point of the previous chunk, where `recentLine` begins. */
  let precedingPoints: TracePoint[] = [];

  function resetPoints(): Promise<void> {
    state = INITIAL_STATE;
    chunkIndex = 0;
    chunkPoints = [];
    precedingPoints = [];
    return removeRecordedPoints(storage);
  }

  function startNextChunk() {
    state = { ...state, earlierLine: extendLine(state.earlierLine, state.recentLine) };
    chunkIndex += 1;
    precedingPoints = chunkPoints.slice(-1);
    chunkPoints = [];
  }

  function appendPoint(point: TracePoint): Promise<void> {
    if (chunkPoints.length === CHUNK_POINT_COUNT) {
      startNextChunk();
    }

    chunkPoints = [...chunkPoints, point];
    const recentLine = trimAtCurrentZones(storage, [[...precedingPoints, ...chunkPoints]]);
    state = { ...state, firstPoint: state.firstPoint ?? point, lastPoint: point, recentLine };
    return storeChunk(storage, { recordingId, index: chunkIndex, points: chunkPoints });
  }

  /** Changes the state at once, and resolves when the resulting points are stored. */
  async function addSample(sample: LocationSample): Promise<void> {
    const { isRestart, points } = sampler.addSample(sample);
    const writes = isRestart ? [resetPoints()] : [];
    writes.push(...points.map(appendPoint));

    state = { ...state, lastSample: sample, distanceM: sampler.getDistanceM() };
    changes.emit();
    await Promise.all(writes);
  }

  return {
    addSample,
    isFull: () => sampler.getPointCount() >= MAX_RECORDED_POINT_COUNT,
    getState: () => state,
    subscribe: changes.subscribe,
  };
}
