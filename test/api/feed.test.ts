import { randomUUID } from 'node:crypto';

import { FEED_ITEM_TYPES, feedItemSchema } from '@nabura/domain/feed';
import fc from 'fast-check';

import { readAllPages, readBody } from '../factories/clients';
import { createContribution, createIsolatedProject, readAllIds } from '../factories/contributions';
import { buildZone, createProject } from '../factories/projects';
import { createResident } from '../factories/users';
import { blockUser, createMany, getIds, setProjectStatus } from './support/content';
import { expectInvalidField } from './support/errors';
import { describeBothStores, setUpApiServer } from './support/servers';

/** Stores an event or a challenge, and returns its id. */
async function insertActivity(server, { type, projectId, authorId, lat, lng, createdAt }) {
  const common = {
    id: randomUUID(),
    projectId,
    title: 'Clean-up',
    startsAt: '2027-06-01T09:00:00.000Z',
    endsAt: '2027-06-02T09:00:00.000Z',
  };
  const fields =
    type === 'event'
      ? { description: '', placeName: 'Market', lat, lng }
      : { metric: 'places', target: 5 };

  await server.dependencies.repositories[`${type}s`].insert(
    { ...common, ...fields },
    authorId,
    createdAt,
  );
  return common.id;
}

describeBothStores('GET /feed', server => {
  test('is empty without a membership or a position', async () => {
    await (await createIsolatedProject(server)).postContribution();
    const { client } = await createResident(server);

    expect(await readBody(client.get('/feed'))).toEqual({ items: [], nextCursor: null });
  });

  test('lists a joined project at any distance', async () => {
    const { member, postContribution } = await createIsolatedProject(server);
    const idea = await postContribution();

    expect(await readAllIds(member, '/feed', { lat: 0, lng: 0 })).toEqual([idea.id]);
  });

  test('accepts a longitude so close to 0 that its square underflows', async () => {
    const { postContribution } = await createIsolatedProject(server);
    const idea = await postContribution({ lat: 45, lng: 1e-200 });

    const ids = await readAllIds(await createResident(server), '/feed', { lat: 45, lng: 0 });

    expect(ids).toEqual([idea.id]);
  });

  test('lists other projects within 5 km only', async () => {
    const { center, postContribution } = await createIsolatedProject(server);
    const ideaAt4993M = await postContribution({ lat: center.lat + 0.0449 });
    await postContribution({ lat: center.lat + 0.045 });

    expect(await readAllIds(await createResident(server), '/feed', center)).toEqual([
      ideaAt4993M.id,
    ]);
  });

  test.each([
    [undefined, ['challenge', 'place', 'event']],
    ['event', ['event']],
    ['place', ['place']],
  ])('with the type %s lists %j', async (type, expectedTypes) => {
    const { project, organiser, center, postContribution } = await createIsolatedProject(server);
    const fields = { projectId: project.id, authorId: organiser.user.id, ...center };
    await insertActivity(server, {
      ...fields,
      type: 'event',
      createdAt: '2027-01-01T00:00:00.000Z',
    });
    await insertActivity(server, {
      ...fields,
      type: 'challenge',
      createdAt: '2027-02-01T00:00:00.000Z',
    });
    await postContribution({ type: 'place' });

    const items = await readAllPages(organiser.client, '/feed', { ...center, type });

    expect(items.map(item => feedItemSchema.parse(item).type)).toEqual(expectedTypes);
  });

  test('lists items with one createdAt once each while a newer one arrives', async () => {
    const { project, member, center, postContribution } = await createIsolatedProject(server);
    const originals = await createMany(45, () => createContribution(member, project, center));

    const firstPage = await readBody(member.client.get('/feed', center));
    const newer = await postContribution();
    const secondPage = await readBody(
      member.client.get('/feed', { ...center, cursor: firstPage.nextCursor }),
    );
    const thirdPage = await readBody(
      member.client.get('/feed', { ...center, cursor: secondPage.nextCursor }),
    );

    const ids = [firstPage, secondPage, thirdPage].flatMap(page => getIds(page.items));
    expect(ids.sort()).toEqual(getIds(originals).sort());
    expect((await readAllIds(member, '/feed', center))[0]).toBe(newer.id);
  });

  test.each([
    [{ cursor: 'abc' }, 'cursor'],
    [{ type: 'trace' }, 'type'],
    [{ lat: 91, lng: 5 }, 'lat'],
  ])('refuses %j', async (query, field) => {
    const { client } = await createResident(server);

    expectInvalidField(await client.get('/feed', query), field);
  });
});

describe('GET /feed over random data', () => {
  const server = setUpApiServer();

  const REFERENCE_QUERY = `
    SELECT items.id
    FROM (
      SELECT id, type, project_id, author_id, created_at, ST_Point(lng, lat)::geography AS area
      FROM contributions WHERE status = 'published'
      UNION ALL
      SELECT id, 'event', project_id, NULL, created_at, ST_Point(lng, lat)::geography FROM events
      UNION ALL
      SELECT id, 'challenge', project_id, NULL, created_at, NULL FROM challenges
    ) AS items
      JOIN projects ON projects.id = items.project_id
      LEFT JOIN memberships ON memberships.project_id = projects.id AND user_id = $1
    WHERE (projects.status <> 'draft' OR role = 'organiser')
      AND (role IS NOT NULL
        OR ST_DWithin(coalesce(area, zone::geography), ST_Point($2, $3)::geography, 5000, area IS NULL))
      AND ($4::text IS NULL OR type = $4)
      AND NOT EXISTS (SELECT FROM blocks WHERE user_id = $1 AND blocked_user_id = author_id)
    ORDER BY items.created_at DESC, items.id DESC`;

  // About 15 km across, on both sides of the prime meridian.
  const positionArbitrary = fc.noBias(
    fc.record({
      lat: fc.integer({ min: 49_400, max: 49_550 }).map(value => value / 1000),
      lng: fc.integer({ min: -100, max: 100 }).map(value => value / 1000),
    }),
  );

  async function insertRandomItems(projects, authors) {
    const itemArbitrary = fc.record({
      type: fc.constantFrom(...FEED_ITEM_TYPES),
      projectId: fc.constantFrom(...getIds(projects)),
      authorId: fc.constantFrom(...authors.map(author => author.user.id)),
      status: fc.constantFrom(
        'published',
        'published',
        'published',
        'published',
        'hidden',
        'deleted',
      ),
      createdAt: fc.nat(60).map(seconds => new Date(seconds * 1000).toISOString()),
      position: positionArbitrary,
    });

    for (const { position, ...item } of fc.sample(fc.noBias(itemArbitrary), 800)) {
      if (item.type === 'event' || item.type === 'challenge') {
        await insertActivity(server, { ...item, ...position });
      } else {
        await server.queryRows(
          `INSERT INTO contributions (id, title, description, type, project_id, author_id, status,
             created_at, updated_at, lat, lng)
           VALUES (gen_random_uuid(), 'Title', '', $1, $2, $3, $4, $5, $5, $6, $7)`,
          [
            item.type,
            item.projectId,
            item.authorId,
            item.status,
            item.createdAt,
            position.lat,
            position.lng,
          ],
        );
      }
    }
  }

  test('pages equal the result of the obvious query', async () => {
    const readers = await createMany(3, () => createResident(server));
    const fixtures = await createMany(5, index =>
      createProject(server, { zone: buildZone({ lat: 49.4 + index * 0.035, lng: 0 }) }),
    );
    const projects = fixtures.map(fixture => fixture.project);
    for (const project of projects.slice(0, 2)) {
      await readBody(readers[0].client.put(`/projects/${project.id}/membership`));
    }
    await setProjectStatus(fixtures[0].organiser, projects[0], 'draft');
    await blockUser(readers[1], readers[2]);
    await insertRandomItems(projects, readers);

    const property = fc.asyncProperty(
      fc.constantFrom(...readers, fixtures[0].organiser),
      fc.option(positionArbitrary),
      fc.option(fc.constantFrom(...FEED_ITEM_TYPES), { nil: undefined, freq: 2 }),
      async (reader, position, type) => {
        const values = [reader.user.id, position?.lng, position?.lat, type];
        const expectedIds = getIds(await server.queryRows(REFERENCE_QUERY, values));

        expect(await readAllIds(reader, '/feed', { ...position, type })).toEqual(expectedIds);
      },
    );
    await fc.assert(property, { numRuns: 50 });
  });
});
