import { randomUUID } from 'node:crypto';

import { patternCollectionSchema } from '@nabura/domain/patterns';

import { readBody } from '../factories/clients';
import { buildZone, createProject, createProjectWithMember } from '../factories/projects';
import {
  buildSegment,
  createTrace,
  createTracesOfNewResidents,
  movePosition,
} from '../factories/traces';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores, setUpApiServer } from './support/servers';

let areaCount = 0;

/** The tests share a database, so each gets an area of its own. */
async function createArea(server) {
  areaCount += 1;
  const start = { lat: 48, lng: areaCount / 10 - 1 };
  const bbox = [start.lng - 0.02, start.lat - 0.02, start.lng + 0.02, start.lat + 0.02].join();
  const { client } = await createResident(server);

  return {
    start,
    addTraces: overrideList =>
      createTracesOfNewResidents(
        server,
        overrideList.map(overrides => ({ start, ...overrides })),
      ),
    readCells: async mode => (await readBody(client.get('/patterns', { bbox, mode }))).features,
    readPurposes: async mode =>
      (await readBody(client.get('/patterns/purposes', { bbox, mode }))).items,
  };
}

function buildAnswer(purpose, feeling) {
  return { tripAnswer: { purpose, feeling, note: 'Past my front door' } };
}

function listLatitudes(cells) {
  return cells.map(cell => cell.geometry.coordinates[1]);
}

describeBothStores('pattern cells', server => {
  test('shows nothing for a hundred traces by one person', async () => {
    const { start, readCells, readPurposes } = await createArea(server);
    const owner = await createResident(server);
    const overrides = { start, ...buildAnswer('commute', 4) };

    await Promise.all(Array.from({ length: 100 }, () => createTrace(owner, overrides)));

    expect(await readCells()).toEqual([]);
    expect(await readPurposes()).toEqual([]);
  });

  test('shows nothing for two people', async () => {
    const { addTraces, readCells } = await createArea(server);

    await addTraces([{}, {}]);

    expect(await readCells()).toEqual([]);
  });

  test('shows the cells of three people, with nothing but a count and a feeling', async () => {
    const { addTraces, readCells } = await createArea(server);

    await addTraces([2, 4, 5].map(feeling => buildAnswer('errand', feeling)));

    expect((await readCells()).map(cell => cell.properties)).toEqual(
      Array(5).fill({ personCount: 3, averageFeeling: 3.5 }),
    );
  });

  test('omits the part that only one of the three passed', async () => {
    const { addTraces, readCells } = await createArea(server);

    await addTraces([{}, {}, { distanceM: 1000 }]);

    expect(await readCells()).toHaveLength(5);
  });

  test('has no cells in the gap between two segments', async () => {
    const { start, addTraces, readCells } = await createArea(server);
    const segments = [buildSegment({ start }), buildSegment({ start: movePosition(start, 1000) })];

    await addTraces(Array(3).fill({ segments }));

    expect(await readCells()).toHaveLength(10);
  });

  test('applies the threshold to each mode', async () => {
    const { addTraces, readCells } = await createArea(server);

    await addTraces(['walk', 'walk', 'cycle', 'cycle', 'cycle'].map(mode => ({ mode })));

    expect(await readCells('walk')).toEqual([]);
    expect((await readCells('cycle'))[0].properties.personCount).toBe(3);
  });

  test('omits the feeling when only two of the people answered', async () => {
    const { addTraces, readCells } = await createArea(server);

    await addTraces([buildAnswer('errand', 1), buildAnswer('errand', 1), {}]);

    expect((await readCells())[0].properties).toEqual({ personCount: 3, averageFeeling: null });
  });

  test("weighs each person's feeling once", async () => {
    const { start, addTraces, readCells } = await createArea(server);
    const [{ account }] = await addTraces([1, 4, 4].map(feeling => buildAnswer('other', feeling)));

    const overrides = { start, ...buildAnswer('other', 1) };
    await Promise.all(Array.from({ length: 5 }, () => createTrace(account, overrides)));

    expect((await readCells())[0].properties).toEqual({ personCount: 3, averageFeeling: 3 });
  });

  test('removes the cells of a deleted trace', async () => {
    const { addTraces, readCells } = await createArea(server);
    const [{ account, trace }] = await addTraces([{}, {}, {}]);

    await account.client.delete(`/traces/${trace.id}`);

    expect(await readCells()).toEqual([]);
  });

  test('keeps counting a person who deletes one of two traces', async () => {
    const { start, addTraces, readCells } = await createArea(server);
    const [{ account, trace }] = await addTraces([{}, {}, {}]);
    await createTrace(account, { start });

    await account.client.delete(`/traces/${trace.id}`);

    expect(await readCells()).toHaveLength(5);
  });

  test('removes the cells that a replacement no longer passes', async () => {
    const { start, addTraces, readCells } = await createArea(server);
    const [{ account, trace }] = await addTraces(Array(3).fill({ distanceM: 1000 }));

    const segments = [trace.segments[0].slice(25)];
    await account.client.put(`/traces/${trace.id}`, { mode: 'walk', segments });

    const southernmostLatitude = Math.min(...listLatitudes(await readCells()));
    expect(southernmostLatitude).toBeCloseTo(movePosition(start, 500).lat, 3);
  });

  test('returns the cells in a bbox that covers several countries', async () => {
    const { addTraces, readCells } = await createArea(server);
    const [{ account }] = await addTraces([{}, {}, {}]);
    const [expectedCell] = await readCells();

    const { features } = await readBody(account.client.get('/patterns', { bbox: '-5,42,15,55' }));

    expect(features).toContainEqual(expectedCell);
  });

  test.each(['5,52,6', '6,52,5,53'])('refuses the bbox "%s"', async bbox => {
    const { client } = await createResident(server);

    expectInvalidField(await client.get('/patterns', { bbox }), 'bbox');
  });

  test('counts the people of each purpose that three of them share', async () => {
    const { addTraces, readPurposes } = await createArea(server);
    const purposes = ['school', 'school', 'school', 'errand', 'errand'];

    await addTraces(purposes.map(purpose => buildAnswer(purpose, 3)));

    expect(await readPurposes()).toEqual([{ purpose: 'school', personCount: 3 }]);
  });

  test('omits a purpose whose three people share no cell', async () => {
    const { start, addTraces, readPurposes } = await createArea(server);
    const starts = [0, 300, 600].map(eastM => movePosition(start, 0, eastM));

    await addTraces(starts.map(position => ({ start: position, ...buildAnswer('school', 3) })));

    expect(await readPurposes()).toEqual([]);
  });

  test('applies the threshold to the purposes of each mode', async () => {
    const { addTraces, readPurposes } = await createArea(server);

    await addTraces(['walk', 'walk', 'cycle'].map(mode => ({ mode, ...buildAnswer('school', 3) })));

    expect(await readPurposes('walk')).toEqual([]);
  });

  test("exports the zone's visible cells to an organiser as GeoJSON", async () => {
    const { start, addTraces, readCells } = await createArea(server);
    const { project, organiser } = await createProject(server, { zone: buildZone(start, 0.003) });
    await addTraces([
      ...Array(3).fill({ distanceM: 1000 }),
      { start: movePosition(start, 0, 150) },
    ]);

    const response = await organiser.client.get(`/projects/${project.id}/patterns/export`);

    const expected = listLatitudes(await readCells()).filter(lat => lat < start.lat + 0.003);
    expect(response.type).toBe('application/geo+json');
    expect(listLatitudes(patternCollectionSchema.parse(response.body).features)).toEqual(expected);
    expect(expected).toHaveLength(7);
  });

  test('refuses the export to a member', async () => {
    const { project, member } = await createProjectWithMember(server);

    expectError(await member.client.get(`/projects/${project.id}/patterns/export`), 'forbidden');
  });

  test('answers the export of an unknown project with 404', async () => {
    const { client } = await createResident(server);

    expectError(await client.get(`/projects/${randomUUID()}/patterns/export`), 'not_found');
  });
});

describe('pattern cells in PostgreSQL', () => {
  const server = setUpApiServer();

  test('erases the traces and cells of a deleted account', async () => {
    const { addTraces } = await createArea(server);
    const [{ account }] = await addTraces([{}]);

    await readBody(account.client.post('/me/deletion-request', {}));
    await server.runQueuedJobs();

    expect(await server.queryRows('SELECT id FROM traces')).toEqual([]);
    expect(await server.queryRows('SELECT trace_id FROM pattern_cells')).toEqual([]);
  });
});
