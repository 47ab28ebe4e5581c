import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { readBody } from '../factories/clients';
import {
  createComment,
  createIsolatedProject,
  hideContribution,
  likeContribution,
  readAllIds,
  readContribution,
} from '../factories/contributions';
import { createResident } from '../factories/users';
import { createMany, getIds } from './support/content';
import { setUpApiServer } from './support/servers';
import { subscribeToProjects } from './support/sockets';

const server = setUpApiServer();

describe('stored counts', () => {
  /** Each pair is a query of stored counts and a query that recomputes them. */
  const COUNT_QUERIES = [
    [
      'SELECT id, like_count AS count FROM contributions WHERE like_count <> 0',
      'SELECT contribution_id AS id, count(*) FROM likes GROUP BY 1',
    ],
    [
      'SELECT id, comment_count AS count FROM contributions WHERE comment_count <> 0',
      `SELECT contribution_id AS id, count(*) FROM comments WHERE status = 'published' GROUP BY 1`,
    ],
    [
      'SELECT theme, review_status, sum(count) FROM contribution_counts WHERE count <> 0 GROUP BY 1, 2',
      `SELECT coalesce(theme, '') AS theme, review_status, sum(1)
       FROM contributions WHERE status = 'published' GROUP BY 1, 2`,
    ],
    [
      `SELECT resolution, y, sum(count), round(sum(lat_sum)::numeric, 6)
       FROM map_cells WHERE count <> 0 GROUP BY 1, 2`,
      `SELECT resolution, floor(lat * resolution) AS y, sum(1), round(sum(lat)::numeric, 6)
       FROM contributions, map_resolutions WHERE status = 'published' GROUP BY 1, 2`,
    ],
  ];

  /** Returns the requests that change a count, by name. */
  async function createWrites() {
    const { project, organiser, member, center, postContribution } =
      await createIsolatedProject(server);
    const ideas = await createMany(3, index => postContribution({ lat: 50 + index }));
    const comments = await createMany(3, index => createComment(member, ideas[index]));
    const getPath = (index, suffix = '') => `/contributions/${ideas[index].id}${suffix}`;
    const newIdea = { ...center, projectId: project.id, type: 'idea', title: 'Bench' };

    return {
      create: index =>
        member.client.post('/contributions', { ...newIdea, id: randomUUID(), lat: 50 + index }),
      move: index => member.client.patch(getPath(index), { lat: 52 - index, theme: 'culture' }),
      delete: index => member.client.delete(getPath(index)),
      hide: index => organiser.client.put(getPath(index, '/moderation'), { status: 'hidden' }),
      restore: index =>
        organiser.client.put(getPath(index, '/moderation'), { status: 'published' }),
      review: index =>
        organiser.client.put(getPath(index, '/review'), {
          reviewStatus: 'completed',
          reply: 'Done',
        }),
      like: index => member.client.put(getPath(index, '/like')),
      unlike: index => member.client.delete(getPath(index, '/like')),
      comment: index =>
        member.client.post(getPath(index, '/comments'), { id: randomUUID(), body: 'Yes' }),
      hideComment: index =>
        organiser.client.put(`/comments/${comments[index].id}/moderation`, { status: 'hidden' }),
      deleteComment: index => member.client.delete(`/comments/${comments[index].id}`),
    };
  }

  test('equal the rows after any concurrent writes', async () => {
    const writeNames = Object.keys(await createWrites());
    const writeArbitrary = fc.noBias(fc.tuple(fc.constantFrom(...writeNames), fc.nat(2)));
    const readSortedRows = text =>
      server.queryRows(`SELECT * FROM (${text}) AS counts ORDER BY counts`);

    const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 30 }), async steps => {
      const writes = await createWrites();

      const responses = await Promise.all(steps.map(([name, index]) => writes[name](index)));

      expect(Math.max(...responses.map(response => response.status))).toBeLessThan(500);
      for (const [storedQuery, recomputedQuery] of COUNT_QUERIES) {
        expect(await readSortedRows(storedQuery)).toEqual(await readSortedRows(recomputedQuery));
      }
    });
    await fc.assert(property, { numRuns: 8, endOnFailure: true });
  });

  test('lose the like of an erased account', async () => {
    const { member, postContribution } = await createIsolatedProject(server);
    const idea = await postContribution();
    const resident = await createResident(server);
    await likeContribution(resident, idea);

    await readBody(resident.client.post('/me/deletion-request', {}));
    await server.runQueuedJobs();

    expect((await readContribution(member, idea)).likeCount).toBe(0);
  });

  test('survive concurrent deletions by users who commented on each other', async () => {
    const fixtures = await createMany(8, () => createIsolatedProject(server));
    const ideas = await Promise.all(fixtures.map(fixture => fixture.postContribution()));
    await Promise.all(
      fixtures.flatMap(({ member }) => ideas.map(idea => createComment(member, idea))),
    );

    const responses = await Promise.all(
      fixtures.map(({ member }) =>
        member.client.post('/me/deletion-request', { shouldDeleteContent: true }),
      ),
    );

    expect(responses.map(response => response.status)).toEqual(Array(8).fill(200));
  });

  test('rank the popular contributions of a bbox that holds thousands', async () => {
    const { project, member } = await createIsolatedProject(server);
    const rows = await server.queryRows(
      `INSERT INTO contributions
         (id, project_id, type, title, description, lat, lng, like_count, created_at, updated_at)
       SELECT gen_random_uuid(), $1, 'idea', 'Title', '', number / 1000.0, 0, number, now(), now()
       FROM generate_series(1, 2100) AS number
       RETURNING id`,
      [project.id],
    );

    const ids = await readAllIds(member, '/contributions/popular', { bbox: '-1,0,1,2.05' });

    expect(ids).toEqual(getIds(rows.slice(2040, 2050)).reverse());
  });
});

describe('realtime events', () => {
  test('announce a contribution, a like and a comment once each, with their counts', async () => {
    const { project, organiser, member, postContribution } = await createIsolatedProject(server);
    const socket = await subscribeToProjects(server, organiser, [project.id]);

    const idea = await postContribution();
    await postContribution({ id: idea.id });
    await likeContribution(member, idea);
    await likeContribution(member, idea);
    const comment = await createComment(member, idea);

    const ids = { projectId: project.id, contributionId: idea.id };
    expect(await createMany(3, socket.readMessage)).toEqual([
      {
        type: 'feed.item',
        projectId: project.id,
        itemId: idea.id,
        itemType: 'idea',
        authorId: member.user.id,
      },
      { type: 'like.count', ...ids, likeCount: 1 },
      { type: 'comment.added', ...ids, commentId: comment.id, commentCount: 1 },
    ]);
  });

  test('do not announce a refused like on a hidden contribution', async () => {
    const { project, organiser, member, postContribution } = await createIsolatedProject(server);
    const hiddenIdea = await hideContribution(organiser, await postContribution());
    const publishedIdea = await postContribution();
    const socket = await subscribeToProjects(server, organiser, [project.id]);

    await member.client.put(`/contributions/${hiddenIdea.id}/like`);
    await likeContribution(member, publishedIdea);

    let message;
    do {
      message = await socket.readMessage();
    } while (message.type !== 'like.count');
    expect(message.contributionId).toBe(publishedIdea.id);
  });
});
