import { contributionInputSchema } from '@nabura/domain/contributions';
import { mapContentSchema } from '@nabura/domain/map';

import { readBody } from '../factories/clients';
import {
  buildContributionInput,
  createContribution,
  createIsolatedProject,
  likeContribution,
} from '../factories/contributions';
import { createMember, createProject } from '../factories/projects';
import { TEST_START_TIME } from '../fakeServer/testDependencies';
import { blockUser, createMany, getIds, setProjectStatus } from './support/content';
import { expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

async function readMap(account, query) {
  return mapContentSchema.strict().parse(await readBody(account.client.get('/map', query)));
}

describeBothStores('GET /map', server => {
  test('returns the pins and zones in the bbox', async () => {
    const { project, member, center, bbox, postContribution } = await createIsolatedProject(server);
    const idea = await postContribution();
    await likeContribution(member, idea);
    await postContribution({ lat: center.lat + 0.11 });

    expect(await readMap(member, { bbox })).toEqual({
      pins: [{ id: idea.id, type: 'idea', likeCount: 1, ...center }],
      clusters: [],
      zones: [{ id: project.id, title: project.title, zone: project.zone }],
    });
  });

  test('filters pins by type', async () => {
    const { member, bbox, postContribution } = await createIsolatedProject(server);
    await postContribution();
    const place = await postContribution({ type: 'place' });

    expect(getIds((await readMap(member, { bbox, type: 'place' })).pins)).toEqual([place.id]);
  });

  test('shows the zone of a draft to its organisers only', async () => {
    const { project, organiser, member, bbox } = await createIsolatedProject(server);

    await setProjectStatus(organiser, project, 'draft');

    expect(getIds((await readMap(organiser, { bbox })).zones)).toEqual([project.id]);
    expect((await readMap(member, { bbox })).zones).toEqual([]);
  });

  test.each(['', '1,2,3', '6,52,5,53'])('refuses the bbox %j', async bbox => {
    const { member } = await createIsolatedProject(server);

    expect((await member.client.get('/map', { bbox })).body.error.code).toBe('invalid_input');
  });

  test('refuses an unknown type', async () => {
    const { member, bbox } = await createIsolatedProject(server);

    expectInvalidField(await member.client.get('/map', { bbox, type: 'event' }), 'type');
  });

  describe('with 500 ideas at one position and a place at another', () => {
    let fixture;

    async function readClusterCounts(account, bbox = fixture.bbox) {
      const { clusters } = await readMap(account, { bbox });
      return clusters.map(cluster => cluster.count).sort();
    }

    beforeAll(async () => {
      fixture = await createIsolatedProject(server);
      const { project, member, center } = fixture;
      await createMany(500, () => {
        const input = contributionInputSchema.parse(buildContributionInput(project, center));
        return server.dependencies.repositories.contributions.insertIfAllowed(
          input,
          member.user.id,
          TEST_START_TIME,
        );
      });
      await fixture.postContribution({ type: 'place', lat: center.lat + 0.05 });
    });

    test('returns 500 matches as pins', async () => {
      const { pins, clusters } = await readMap(fixture.member, {
        bbox: fixture.bbox,
        type: 'idea',
      });

      expect([pins.length, clusters.length]).toEqual([500, 0]);
    });

    test('returns 501 matches as clusters at their mean positions', async () => {
      const { lat, lng } = fixture.center;

      const { pins, clusters } = await readMap(fixture.member, { bbox: fixture.bbox });

      expect(pins).toEqual([]);
      expect(clusters.sort((left, right) => left.count - right.count)).toEqual([
        { lat: lat + 0.05, lng, count: 1 },
        { lat, lng, count: 500 },
      ]);
    });

    test('merges the clusters in a larger bbox', async () => {
      const { lng } = fixture.center;

      expect(await readClusterCounts(fixture.member, `${lng - 0.5},-90,${lng + 0.5},90`)).toEqual([
        501,
      ]);
    });

    test('returns more than 500 pins for the smallest bbox that the phone sends', async () => {
      const { lat, lng } = fixture.center;
      const { project, organiser } = await createProject(server, { status: 'draft' });
      await createContribution(organiser, project, fixture.center);

      const { pins } = await readMap(organiser, {
        bbox: [lng, lat, lng + 0.02, lat + 0.02].join(),
      });

      expect(pins).toHaveLength(501);
    });

    test('counts the contributions of a draft for its organisers only', async () => {
      const { project, organiser } = await createProject(server, { status: 'draft' });

      await createContribution(organiser, project, fixture.center);

      expect(await readClusterCounts(organiser)).toEqual([1, 501]);
      expect(await readClusterCounts(fixture.member)).toEqual([1, 500]);
    });

    test('does not count the contributions of a blocked author', async () => {
      const { project, organiser, center } = fixture;
      const author = await createMember(server, project);
      await createContribution(author, project, { ...center, lat: center.lat - 0.2 });
      const bbox = [center.lng - 0.1, center.lat - 0.25, center.lng + 0.1, center.lat + 0.1].join();

      await blockUser(organiser, author);

      expect(await readClusterCounts(author, bbox)).toEqual([1, 1, 500]);
      expect(await readClusterCounts(organiser, bbox)).toEqual([1, 500]);
    });
  });
});
