import { listZoneRings, measureZoneAreaM2 } from '@nabura/domain/zones';

import { readAllPages, readBody } from '../factories/clients';
import { buildProjectInput, buildRoundZone, buildZone, createProject } from '../factories/projects';
import { createOrganiser } from '../factories/users';
import { setUpApiServer } from './support/servers';

const server = setUpApiServer();

async function readListedProject(zone) {
  const { organiser } = await createProject(server, { zone });
  const [project] = await readAllPages(organiser.client, '/me/projects');
  return project;
}

async function readZoneError(ring) {
  const { client } = await createOrganiser(server);
  const zone = { type: 'Polygon', coordinates: [ring] };
  return (await client.post('/projects', buildProjectInput({ zone }))).body.error.fields.zone;
}

test('returns all 20,000 vertices of a zone in the detail', async () => {
  const zone = buildRoundZone(20_000);

  const { project } = await createProject(server, { zone });

  expect(project.zone).toEqual(zone);
});

test('lists a large zone with at most 200 vertices and nearly its area', async () => {
  const zone = buildRoundZone(20_000);

  const project = await readListedProject(zone);

  expect(project.isZoneSimplified).toBe(true);
  expect(listZoneRings(project.zone).flat().length).toBeLessThanOrEqual(200);
  expect(measureZoneAreaM2(project.zone) / measureZoneAreaM2(zone)).toBeCloseTo(1, 2);
});

test('lists a zone of 500 parts with at most 200 vertices', async () => {
  const coordinates = Array.from(
    { length: 500 },
    (_, index) => buildZone({ lat: 52, lng: 5 + index / 1000 }, 0.0002).coordinates,
  );

  const project = await readListedProject({ type: 'MultiPolygon', coordinates });

  expect(listZoneRings(project.zone).flat().length).toBeLessThanOrEqual(200);
});

test('lists a small zone unchanged', async () => {
  const zone = buildRoundZone(200);

  expect(await readListedProject(zone)).toMatchObject({ zone, isZoneSimplified: false });
});

test.each([
  [{ zone: buildRoundZone(9) }, 2],
  [{ title: 'Another title' }, 1],
])('increases zoneVersion only when the zone changes (%#)', async (update, expectedVersion) => {
  const { project, organiser } = await createProject(server);

  const { zoneVersion } = await readBody(organiser.client.patch(`/projects/${project.id}`, update));

  expect(zoneVersion).toBe(expectedVersion);
});

test('refuses an outline that crosses itself', async () => {
  const [southWest, southEast, northEast, northWest] = buildZone().coordinates[0];

  const message = await readZoneError([southWest, northEast, southEast, northWest, southWest]);

  expect(message).toBe('must not have edges that cross each other');
});

test('refuses a zone with an edge of 180 degrees', async () => {
  const [ring] = buildZone({ lat: 0, lng: 0 }, 90).coordinates;

  expect(await readZoneError(ring)).toBe('must span at most 500 km');
});
