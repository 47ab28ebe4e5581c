import { contributionSummarySchema } from '@nabura/domain/contributions';

import { readAllPages, readBody } from '../factories/clients';
import {
  createComment,
  createIsolatedProject,
  likeContribution,
  readAllIds,
  reviewContribution,
} from '../factories/contributions';
import { createMany, getIds } from './support/content';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('contribution lists', server => {
  describe('GET /projects/:id/contributions', () => {
    test.each([
      ['newest', ideas => ideas.toReversed()],
      ['likes', ([liked, ...others]) => [liked, ...others.toReversed()]],
    ])('pages by %s', async (sort, sortExpected) => {
      const { project, member, postContribution } = await createIsolatedProject(server);
      const ideas = await createMany(22, () => postContribution());
      await likeContribution(member, ideas[0]);

      const ids = await readAllIds(member, `/projects/${project.id}/contributions`, { sort });

      expect(ids).toEqual(getIds(sortExpected(ideas)));
    });

    test.each([
      [{ type: 'place' }, ['Old lock']],
      [{ theme: 'culture' }, ['Mural']],
      [{ reviewStatus: 'planned' }, ['Pothole']],
      [{ reviewStatus: 'open' }, ['Mural']],
    ])('filters by %j', async (query, expectedTitles) => {
      const { project, organiser, postContribution } = await createIsolatedProject(server);
      await postContribution({ title: 'Old lock', type: 'place' });
      await postContribution({ title: 'Mural', theme: 'culture' });
      const report = await postContribution({ title: 'Pothole', type: 'report' });
      await reviewContribution(organiser, report, 'planned');

      const items = await readAllPages(
        organiser.client,
        `/projects/${project.id}/contributions`,
        query,
      );

      expect(items.map(item => item.title)).toEqual(expectedTitles);
    });
  });

  test('GET /me/contributions pages from newest to oldest', async () => {
    const { member, postContribution } = await createIsolatedProject(server);
    const ideas = await createMany(21, () => postContribution());

    expect(await readAllIds(member, '/me/contributions')).toEqual(getIds(ideas).reverse());
  });

  test('GET /users/:id/contributions returns 404 for a former member', async () => {
    const { organiser, member } = await createIsolatedProject(server);
    await readBody(member.client.post('/me/deletion-request', {}));

    expectError(await organiser.client.get(`/users/${member.user.id}/contributions`), 'not_found');
  });

  test("GET /me/discussions lists each summary once, by the caller's latest comment", async () => {
    const { organiser, postContribution } = await createIsolatedProject(server);
    const [first, second] = await createMany(3, () => postContribution());
    for (const contribution of [first, second, first]) {
      server.clock.advanceTime(1);
      await createComment(organiser, contribution);
    }

    const items = await readAllPages(organiser.client, '/me/discussions');

    expect(getIds(contributionSummarySchema.strict().array().parse(items))).toEqual([
      first.id,
      second.id,
    ]);
  });

  describe('GET /contributions/popular', () => {
    test('returns ten, most liked first and then newest first', async () => {
      const { member, bbox, postContribution } = await createIsolatedProject(server);
      const [liked, ...others] = await createMany(12, () => postContribution());
      await likeContribution(member, liked);

      const ids = await readAllIds(member, '/contributions/popular', { bbox });

      expect(ids).toEqual(getIds([liked, ...others.reverse()]).slice(0, 10));
    });

    test('keeps to the bbox and the type', async () => {
      const { member, center, bbox, postContribution } = await createIsolatedProject(server);
      const place = await postContribution({ type: 'place' });
      await postContribution({ type: 'place', lat: center.lat + 0.11 });
      await postContribution({ type: 'idea' });

      expect(await readAllIds(member, '/contributions/popular', { bbox, type: 'place' })).toEqual([
        place.id,
      ]);
    });
  });

  describe('GET /contributions/similar', () => {
    const readSimilarIds = (account, center) =>
      readAllIds(account, '/contributions/similar', {
        ...center,
        type: 'idea',
        title: 'BICYCLE racks',
      });

    test('returns three, the best title match first', async () => {
      const { member, center, postContribution } = await createIsolatedProject(server);
      const bestMatch = await postContribution({ title: 'More bicycle racks' });
      await createMany(3, () => postContribution({ title: 'A wider bicycle lane' }));

      const ids = await readSimilarIds(member, center);

      expect(ids).toEqual([bestMatch.id, expect.any(String), expect.any(String)]);
    });

    test('keeps to the type and to 100 m', async () => {
      const { member, center, postContribution } = await createIsolatedProject(server);
      const title = 'Bicycle racks';
      const ideaAt99M = await postContribution({ title, lat: center.lat + 0.00089 });
      await postContribution({ title, lat: center.lat + 0.0007, lng: center.lng + 0.001 });
      await postContribution({ title, type: 'report' });

      expect(await readSimilarIds(member, center)).toEqual([ideaAt99M.id]);
    });

    test.each([
      ['Losse stoeptegels', 'Tégel ligt los', 1],
      ['Gat in weg', 'Diep gat', 1],
      ['More trees in the street', 'More light in the tunnel', 0],
      ['Bicycle racks', '???', 0],
    ])('with %j stored, %j gives %i', async (storedTitle, title, expectedCount) => {
      const { member, center, postContribution } = await createIsolatedProject(server);
      await postContribution({ title: storedTitle });

      const query = { ...center, type: 'idea', title };

      expect(await readAllIds(member, '/contributions/similar', query)).toHaveLength(expectedCount);
    });
  });

  describe('GET /contributions/search', () => {
    test.each([
      ['CAFE', true],
      ['STRAẞE', true],
      ['tégel', true],
      ['cafe\u0301', true],
      ['wiebelt, losse', true],
      ['oudegracht 12', true],
      ['lo', true],
      ['losse lantaarn', false],
      ['%%', false],
      ['te_el', false],
    ])('for %j, finds the report: %s', async (q, expected) => {
      const { member, postContribution } = await createIsolatedProject(server);
      const { id } = await postContribution({
        title: 'Losse stoeptegel bij het Café',
        description: 'Hij wiebelt, net als in de Hauptstraße.',
        address: 'Oudegracht 12',
      });

      const ids = await readAllIds(member, '/contributions/search', { q });

      expect(ids.includes(id)).toBe(expected);
    });

    test('pages from newest to oldest', async () => {
      const { member, postContribution } = await createIsolatedProject(server);
      const ideas = await createMany(21, () => postContribution({ title: 'Zebra crossing' }));

      const ids = await readAllIds(member, '/contributions/search', { q: 'zebra' });

      expect(ids).toEqual(getIds(ideas).reverse());
    });

    test('follows an edit', async () => {
      const { member, postContribution } = await createIsolatedProject(server);
      const { id } = await postContribution({ title: 'Fountain' });

      await readBody(member.client.patch(`/contributions/${id}`, { title: 'Pergola' }));

      expect(await readAllIds(member, '/contributions/search', { q: 'fountain' })).toEqual([]);
      expect(await readAllIds(member, '/contributions/search', { q: 'pergola' })).toEqual([id]);
    });

    test('refuses a single character', async () => {
      const { member } = await createIsolatedProject(server);

      expectInvalidField(await member.client.get('/contributions/search', { q: 'a' }), 'q');
    });
  });
});
