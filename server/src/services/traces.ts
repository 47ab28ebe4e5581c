import type { Page, PageQuery } from '@nabura/domain/pagination';
import { deriveTrace } from '@nabura/domain/traceGeometry';
import type { Trace, TraceInput, TraceSummary } from '@nabura/domain/traces';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createPage, decodeCursor, timeCursorSchema } from '../pagination';
import type { TimeCursor } from '../pagination';
import { assertFound } from './assertions';
import type { Creation } from './creation';
import { listCellCenters } from './patternGrid';

export function getTraceCursor({ startedAt, id }: TraceSummary): TimeCursor {
  return { time: startedAt, id };
}

export async function listTraces(
  { repositories }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<TraceSummary>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  return createPage(await repositories.traces.listOwn(userId, cursor), getTraceCursor);
}

export async function getTrace(
  { repositories }: Dependencies,
  userId: string,
  id: string,
): Promise<Trace> {
  const trace = await repositories.traces.findOwn(id, userId);
  assertFound(trace, 'Trace');
  return trace;
}

export function createTrace(
  { runTransaction }: Dependencies,
  userId: string,
  input: TraceInput,
): Promise<Creation<Trace>> {
  const trace = deriveTrace(input);
  const cellCenters = listCellCenters(trace.segments.flat());

  return runTransaction(async ({ patterns, traces }) => {
    if (await traces.insert(trace, userId)) {
      await patterns.insertCells(trace, userId, cellCenters);
      return { resource: trace, isNew: true };
    }

    const storedTrace = await traces.findOwn(trace.id, userId);
    if (!storedTrace) {
      throw new ApiError('id_conflict', 'id is already used by another trace');
    }
    return { resource: storedTrace, isNew: false };
  });
}

export async function replaceTrace(
  { runTransaction }: Dependencies,
  userId: string,
  input: TraceInput,
): Promise<Trace> {
  const trace = deriveTrace(input);
  const cellCenters = listCellCenters(trace.segments.flat());

  await runTransaction(async ({ patterns, traces }) => {
    assertFound(await traces.updateOwn(trace, userId), 'Trace');
    await patterns.deleteCells(trace.id);
    await patterns.insertCells(trace, userId, cellCenters);
  });
  return trace;
}

/** Unlike a contribution, a trace is erased at once. */
export async function deleteTrace(
  { repositories }: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  assertFound(await repositories.traces.deleteOwn(id, userId), 'Trace');
}
