import { projectOverviewSchema } from '@nabura/domain/overview';

import { readBody } from '../factories/clients';
import {
  createComment,
  createContribution,
  createIsolatedProject,
  hideContribution,
  likeContribution,
  reviewContribution,
} from '../factories/contributions';
import { createFlag } from '../factories/flags';
import { createMany, getIds } from './support/content';
import { describeBothStores } from './support/servers';

async function readOverview(organiser, project) {
  const overview = await readBody(organiser.client.get(`/projects/${project.id}/overview`));
  return projectOverviewSchema.strict().parse(overview);
}

describeBothStores('GET /projects/:id/overview', server => {
  const setTime = time => server.clock.advanceTime(Date.parse(time) - server.clock.getTimeMs());

  test('counts members, published contributions and what awaits the organiser', async () => {
    const { project, organiser, postContribution } = await createIsolatedProject(server);
    await postContribution({ type: 'report' });
    await createFlag(organiser, 'contribution', await postContribution({ type: 'place' }));
    await reviewContribution(organiser, await postContribution(), 'completed');
    await hideContribution(organiser, await postContribution());

    expect(await readOverview(organiser, project)).toMatchObject({
      memberCount: 2,
      contributionCount: 3,
      completedCount: 1,
      awaitingReplyCount: 1,
      awaitingModerationCount: 1,
    });
  });

  test('counts ideas by theme, and one without a theme as other', async () => {
    const { project, organiser, postContribution } = await createIsolatedProject(server);
    for (const theme of ['greenery', 'greenery', 'other', null]) {
      await postContribution({ theme });
    }
    await postContribution({ type: 'place' });

    const { ideaCountsByTheme } = await readOverview(organiser, project);

    expect(ideaCountsByTheme).toEqual({
      mobility: 0,
      greenery: 2,
      culture: 0,
      heritage: 0,
      other: 2,
    });
  });

  test('lists the five most liked ideas', async () => {
    const { project, organiser, postContribution } = await createIsolatedProject(server);
    const [liked, ...others] = await createMany(6, () => postContribution());
    await likeContribution(organiser, liked);
    await likeContribution(organiser, await postContribution({ type: 'place' }));

    const { topIdeas } = await readOverview(organiser, project);

    expect(getIds(topIdeas)).toEqual(getIds([liked, ...others.reverse()]).slice(0, 5));
  });

  test('splits activity into weeks that start on Monday', async () => {
    const { project, organiser, member } = await createIsolatedProject(server);
    setTime('2027-03-28T23:59:59.999Z');
    const idea = await createContribution(member, project);
    setTime('2027-03-29T00:00:00.000Z');
    await createComment(member, idea);

    const { weeks } = await readOverview(organiser, project);

    expect(weeks.slice(-3)).toEqual([
      { startsAt: '2027-03-15T00:00:00.000Z', contributionCount: 0, commentCount: 0 },
      { startsAt: '2027-03-22T00:00:00.000Z', contributionCount: 1, commentCount: 0 },
      { startsAt: '2027-03-29T00:00:00.000Z', contributionCount: 0, commentCount: 1 },
    ]);
  });
});
