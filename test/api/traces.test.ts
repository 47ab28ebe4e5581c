import { randomUUID } from 'node:crypto';

import { TRACE_MAX_POINT_COUNT } from '@nabura/domain/traces';

import { readAllPages, readBody } from '../factories/clients';
import { PROJECT_CENTER } from '../factories/projects';
import { buildSegment, buildTraceInput, createTrace, movePosition } from '../factories/traces';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('traces', server => {
  test('derives the distance and times from the segments, without the gap', async () => {
    const { client } = await createResident(server);
    const segments = [
      buildSegment({ distanceM: 200, startedAt: '2027-01-10T09:00:00Z' }),
      buildSegment({
        start: movePosition(PROJECT_CENTER, 900),
        distanceM: 100,
        startedAt: '2027-01-10T09:20:00Z',
      }),
    ];

    const response = await client.post('/traces', buildTraceInput({ segments }));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      distanceM: 300,
      startedAt: '2027-01-10T09:00:00.000Z',
      endedAt: '2027-01-10T09:21:15.000Z',
      segments,
    });
  });

  test('ignores a distance that the client sends', async () => {
    const { client } = await createResident(server);

    const response = await client.post('/traces', { ...buildTraceInput(), distanceM: 62_000 });

    expect(response.body.distanceM).toBe(200);
  });

  test('accepts a remainder under 100 m', async () => {
    const trace = await createTrace(await createResident(server), { distanceM: 15 });

    expect(trace.distanceM).toBe(15);
  });

  test('accepts a trace that has an isolated point, and omits that point', async () => {
    const segment = buildSegment();
    const line = segment.slice(5);

    const trace = await createTrace(await createResident(server), {
      segments: [segment.slice(0, 1), line],
    });

    expect(trace.segments).toEqual([line]);
  });

  test('returns a trace with its trip answer to its owner', async () => {
    const owner = await createResident(server);
    const tripAnswer = { purpose: 'school', feeling: 2, note: "Café '); DROP TABLE traces; 🚲" };
    const trace = await createTrace(owner, { tripAnswer });

    const response = await owner.client.get(`/traces/${trace.id}`);

    expect(response.body).toEqual({ ...trace, tripAnswer });
  });

  test('answers a repeated request with the stored trace', async () => {
    const owner = await createResident(server);
    const trace = await createTrace(owner);

    const input = buildTraceInput({ id: trace.id, distanceM: 900 });
    const response = await owner.client.post('/traces', input);

    expect(response.status).toBe(200);
    expect(response.body).toEqual(trace);
  });

  test('stores two concurrent copies of a request once', async () => {
    const { client } = await createResident(server);
    const input = buildTraceInput();

    const responses = await Promise.all([input, input].map(body => client.post('/traces', body)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
  });

  test("refuses the id of another user's trace", async () => {
    const { id } = await createTrace(await createResident(server));
    const { client } = await createResident(server);

    expectError(await client.post('/traces', buildTraceInput({ id })), 'id_conflict');
  });

  test.each(['get', 'put', 'delete'])(
    "answers %s of another user's trace with 404",
    async method => {
      const owner = await createResident(server);
      const trace = await createTrace(owner);
      const { client } = await createResident(server);
      const body = method === 'put' ? buildTraceInput({ distanceM: 50 }) : undefined;

      expectError(await client[method](`/traces/${trace.id}`, body), 'not_found');
      expect(await readBody(owner.client.get(`/traces/${trace.id}`))).toEqual(trace);
    },
  );

  test('does not create a trace through PUT', async () => {
    const { client } = await createResident(server);

    expectError(await client.put(`/traces/${randomUUID()}`, buildTraceInput()), 'not_found');
  });

  test('replaces the segments and everything derived from them', async () => {
    const owner = await createResident(server);
    const trace = await createTrace(owner, { distanceM: 400 });
    const remainder = trace.segments[0].slice(15);

    await owner.client.put(`/traces/${trace.id}`, { mode: 'walk', segments: [remainder] });

    expect(await readBody(owner.client.get(`/traces/${trace.id}`))).toMatchObject({
      segments: [remainder],
      distanceM: 100,
      startedAt: remainder[0].t,
      outline: [[remainder[0], remainder.at(-1)].map(point => [point.lng, point.lat])],
    });
  });

  test('deletes a trace', async () => {
    const owner = await createResident(server);
    const { id } = await createTrace(owner);

    const response = await owner.client.delete(`/traces/${id}`);

    expect(response.status).toBe(204);
    expectError(await owner.client.get(`/traces/${id}`), 'not_found');
  });

  test("lists only the caller's traces, newest first and without segments", async () => {
    const owner = await createResident(server);
    await createTrace(await createResident(server));
    const newer = await createTrace(owner, { startedAt: '2027-01-09T09:00:00Z' });
    const older = await createTrace(owner, { startedAt: '2026-12-01T09:00:00Z' });

    const { items } = await readBody(owner.client.get('/traces'));

    expect(items).toEqual([newer, older].map(trace => ({ ...trace, segments: undefined })));
  });

  test('lists traces with one start time once each across pages', async () => {
    const owner = await createResident(server);
    const traces = await Promise.all(Array.from({ length: 25 }, () => createTrace(owner)));

    const items = await readAllPages(owner.client, '/traces');

    expect(items.map(item => item.id).sort()).toEqual(traces.map(trace => trace.id).sort());
  });

  const [firstPoint, secondPoint] = buildSegment();

  test.each([
    ['mode', { mode: 'drive' }],
    ['segments', { segments: [] }],
    ['segments', { segments: [Array(TRACE_MAX_POINT_COUNT + 1).fill(0)] }],
    ['segments', { segments: [[firstPoint]] }],
    ['segments.0', { segments: [[secondPoint, firstPoint]] }],
    ['segments.0.1', { segments: [[firstPoint, null]] }],
    ['segments.0.1.lat', { segments: [[firstPoint, { ...secondPoint, lat: 91 }]] }],
    ['segments.0.1.t', { segments: [[firstPoint, { ...secondPoint, t: 'noon' }]] }],
    ['tripAnswer.feeling', { tripAnswer: { purpose: 'other', feeling: 6 } }],
    ['tripAnswer.note', { tripAnswer: { purpose: 'other', feeling: 3, note: 'a\0' } }],
  ])('names the invalid field %s (case %#)', async (field, overrides) => {
    const { client } = await createResident(server);

    expectInvalidField(await client.post('/traces', buildTraceInput(overrides)), field);
  });

  test('accepts a trace with the maximum point count', async () => {
    const points = Array.from({ length: TRACE_MAX_POINT_COUNT }, (_, index) => ({
      lat: 10 + (index % 2) / 1000,
      lng: index / 100_000,
      t: new Date(index * 5000).toISOString(),
    }));

    const trace = await createTrace(await createResident(server), { segments: [points] });

    expect(trace.segments[0]).toHaveLength(TRACE_MAX_POINT_COUNT);
  });
});
