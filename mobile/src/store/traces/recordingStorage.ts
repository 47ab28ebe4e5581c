import type { TraceMode, TracePoint, TripAnswer } from '@nabura/domain/traces';

import type { CollectionDefinition, RecordStorage } from '../../offline/recordStorage';
import type { RandomSource } from '../../platform/system';
import { SINGLETON_RECORD_ID } from '../accountStorage';

/** A trip from the start of its recording until the user saves or discards it. */
export interface Recording {
  id: string;
  mode: TraceMode;
  draftAnswer?: Partial<TripAnswer>;
}

export interface PointChunk {
  recordingId: string;
  index: number;
  points: TracePoint[];
}

const RECORDING_COLLECTION: CollectionDefinition<Recording> = {
  name: 'recording',
  isKeptAfterSignOut: true,
};

const CHUNK_COLLECTION: CollectionDefinition<PointChunk> = {
  name: 'recordingChunks',
  isKeptAfterSignOut: true,
};

export function findRecording(storage: RecordStorage): Recording | undefined {
  return storage.getCollection(RECORDING_COLLECTION).getRecord(SINGLETON_RECORD_ID);
}

export function storeRecording(storage: RecordStorage, recording: Recording): Promise<void> {
  return storage.getCollection(RECORDING_COLLECTION).putRecord(SINGLETON_RECORD_ID, recording);
}

export async function createRecording(
  storage: RecordStorage,
  random: RandomSource,
  mode: TraceMode,
): Promise<Recording> {
  const recording = { id: random.createUuid(), mode };
  await storeRecording(storage, recording);
  return recording;
}

export function storeChunk(storage: RecordStorage, chunk: PointChunk): Promise<void> {
  return storage.getCollection(CHUNK_COLLECTION).putRecord(String(chunk.index), chunk);
}

export function readRecordedPoints(storage: RecordStorage, recordingId: string): TracePoint[] {
  return storage
    .getCollection(CHUNK_COLLECTION)
    .listRecords()
    .filter(chunk => chunk.recordingId === recordingId)
    .sort((first, second) => first.index - second.index)
    .flatMap(chunk => chunk.points);
}

export async function removeRecordedPoints(storage: RecordStorage): Promise<void> {
  const chunks = storage.getCollection(CHUNK_COLLECTION);
  await Promise.all(chunks.listRecords().map(chunk => chunks.removeRecord(String(chunk.index))));
}

/** The recording goes first, so that an interruption cannot leave it with half of its points. */
export async function removeRecording(storage: RecordStorage): Promise<void> {
  await storage.getCollection(RECORDING_COLLECTION).removeRecord(SINGLETON_RECORD_ID);
  await removeRecordedPoints(storage);
}
