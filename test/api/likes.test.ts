import { randomUUID } from 'node:crypto';

import {
  createProjectWithContribution,
  hideContribution,
  likeContribution,
  readContribution,
} from '../factories/contributions';
import { banPerson } from '../factories/projects';
import { createResident } from '../factories/users';
import { createMany, setProjectStatus } from './support/content';
import { expectError } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('likes', server => {
  async function createFixture() {
    const fixture = await createProjectWithContribution(server);
    const path = `/contributions/${fixture.contribution.id}/like`;
    return { ...fixture, path, resident: await createResident(server) };
  }

  test('a repeated like counts once', async () => {
    const { resident, path } = await createFixture();
    await resident.client.put(path);

    expect((await resident.client.put(path)).body).toEqual({ likeCount: 1, isLiked: true });
  });

  test("a repeated removal takes away only the caller's like", async () => {
    const { member, resident, path } = await createFixture();
    await member.client.put(path);
    await resident.client.put(path);
    await resident.client.delete(path);

    expect((await resident.client.delete(path)).body).toEqual({ likeCount: 1, isLiked: false });
  });

  test('isLiked is true only for the user who liked', async () => {
    const { member, resident, contribution } = await createFixture();

    await likeContribution(resident, contribution);

    expect((await readContribution(resident, contribution)).isLiked).toBe(true);
    expect((await readContribution(member, contribution)).isLiked).toBe(false);
  });

  test('ten concurrent likes, one of them sent twice, count ten', async () => {
    const { member, contribution } = await createFixture();
    const residents = await createMany(10, () => createResident(server));

    const states = await Promise.all(
      [...residents, residents[0]].map(resident => likeContribution(resident, contribution)),
    );

    expect(Math.max(...states.map(state => state.likeCount))).toBe(10);
    expect((await readContribution(member, contribution)).likeCount).toBe(10);
  });

  test.each([
    [
      'a closed project',
      'project_closed',
      ({ organiser, project }) => setProjectStatus(organiser, project, 'closed'),
    ],
    [
      'a draft project',
      'not_found',
      ({ organiser, project }) => setProjectStatus(organiser, project, 'draft'),
    ],
    [
      'a hidden contribution',
      'not_found',
      ({ organiser, contribution }) => hideContribution(organiser, contribution),
    ],
    [
      'a banned user',
      'user_banned',
      ({ organiser, project, resident }) => banPerson(organiser, project, resident),
    ],
  ])('no like is stored for %s', async (_case, code, prepareFixture) => {
    const fixture = await createFixture();
    await prepareFixture(fixture);

    expectError(await fixture.resident.client.put(fixture.path), code);
    expect((await readContribution(fixture.organiser, fixture.contribution)).likeCount).toBe(0);
  });

  test('a closed project keeps its likes', async () => {
    const { project, organiser, resident, contribution, path } = await createFixture();
    await resident.client.put(path);
    await setProjectStatus(organiser, project, 'closed');

    expectError(await resident.client.delete(path), 'project_closed');
    expect((await readContribution(organiser, contribution)).likeCount).toBe(1);
  });

  test('an unknown contribution gives 404', async () => {
    const { client } = await createResident(server);

    expectError(await client.put(`/contributions/${randomUUID()}/like`), 'not_found');
  });
});
