import { DAY_MS, HOUR_MS } from '@nabura/domain/time';

import {
  buildChallengeInput,
  buildPeriod,
  createProjectWithChallenge,
  joinChallenge,
  setProjectStatus,
} from '../factories/activities';
import { readBody } from '../factories/clients';
import { createContribution, hideContribution, readAllIds } from '../factories/contributions';
import { createMember, createProject, createProjectWithMember } from '../factories/projects';
import { createTrace } from '../factories/traces';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

async function readProgress(account, path) {
  return (await readBody(account.client.get(path))).progressValue;
}

describeBothStores('challenges', server => {
  describe('organising', () => {
    test('lets an organiser create a challenge, once for repeated requests', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);
      const input = buildChallengeInput(server, project);

      await organiser.client.post('/challenges', input).expect(201);
      await organiser.client.post('/challenges', input).expect(200);

      expect(await readAllIds(member, `/projects/${project.id}/challenges`)).toEqual([input.id]);
    });

    test('refuses creation by a member', async () => {
      const { project, member } = await createProjectWithMember(server);
      const input = buildChallengeInput(server, project);

      expectError(await member.client.post('/challenges', input), 'forbidden');
    });

    test.each([
      ['target', 0],
      ['target', 2.5],
      ['metric', 'likes'],
      ['endsAt', '2020-01-01T00:00Z'],
    ])('refuses the %s %p', async (field, value) => {
      const { project, organiser } = await createProjectWithMember(server);
      const input = buildChallengeInput(server, project, { [field]: value });

      expectInvalidField(await organiser.client.post('/challenges', input), field);
    });

    test('lets an organiser change the target', async () => {
      const { organiser, challenge, path } = await createProjectWithChallenge(server);

      const updatedChallenge = await readBody(organiser.client.patch(path, { target: 9 }));

      expect(updatedChallenge).toEqual({ ...challenge, target: 9 });
    });

    test('lets an organiser delete a challenge that has participants', async () => {
      const { organiser, member, challenge, path } = await createProjectWithChallenge(server);
      await joinChallenge(member, challenge);

      await organiser.client.delete(path).expect(204);

      expectError(await member.client.get(path), 'not_found');
    });

    test.each(['patch', 'delete'])('refuses %s from a member', async method => {
      const { member, path } = await createProjectWithChallenge(server);

      expectError(await member.client[method](path, { target: 1 }), 'forbidden');
    });

    test('hides the challenge of a draft project from a participant', async () => {
      const { project, organiser, member, challenge, path } =
        await createProjectWithChallenge(server);
      await joinChallenge(member, challenge);

      await setProjectStatus({ project, organiser }, 'draft');

      expectError(await member.client.get(path), 'not_found');
      expect(await readAllIds(member, '/me/challenges')).toEqual([]);
    });
  });

  describe('participation', () => {
    test('lets a member join, once for repeated requests', async () => {
      const { member, challenge } = await createProjectWithChallenge(server);
      await joinChallenge(member, challenge);

      const joinedChallenge = await joinChallenge(member, challenge);

      expect(joinedChallenge).toMatchObject({ isParticipating: true, participantCount: 1 });
      expect(await readAllIds(member, '/me/challenges')).toEqual([challenge.id]);
    });

    test('refuses a resident who is not a member', async () => {
      const { path } = await createProjectWithChallenge(server);
      const { client } = await createResident(server);

      expectError(await client.put(`${path}/participation`), 'membership_required');
    });

    test('refuses joining after the end', async () => {
      const { member, path } = await createProjectWithChallenge(
        server,
        buildPeriod(server, -DAY_MS),
      );

      expectError(await member.client.put(`${path}/participation`), 'challenge_ended');
    });

    test.each([
      ['challenge', ({ path }) => `${path}/participation`],
      ['project', ({ project }) => `/projects/${project.id}/membership`],
    ])('ends when the user leaves the %s', async (_subject, getPath) => {
      const fixture = await createProjectWithChallenge(server);
      const { client } = fixture.member;
      await joinChallenge(fixture.member, fixture.challenge);

      await client.delete(getPath(fixture)).expect(204);

      expect(await readBody(client.get(fixture.path))).toMatchObject({
        isParticipating: false,
        participantCount: 0,
      });
    });

    test('cannot be ended in a closed project', async () => {
      const fixture = await createProjectWithChallenge(server);
      await joinChallenge(fixture.member, fixture.challenge);
      await setProjectStatus(fixture, 'closed');

      const response = await fixture.member.client.delete(`${fixture.path}/participation`);

      expectError(response, 'project_closed');
    });
  });

  describe('progress', () => {
    test.each([
      ['contributions', 2],
      ['places', 1],
    ])('in %s is %i after an idea and a place', async (metric, expectedValue) => {
      const { project, member, path } = await createProjectWithChallenge(server, { metric });

      await createContribution(member, project, { type: 'idea' });
      await createContribution(member, project, { type: 'place' });

      expect(await readProgress(member, path)).toBe(expectedValue);
    });

    test('ignores hidden and deleted contributions', async () => {
      const { project, organiser, member, path } = await createProjectWithChallenge(server);
      const hiddenPlace = await createContribution(member, project, { type: 'place' });
      const deletedPlace = await createContribution(member, project, { type: 'place' });

      await hideContribution(organiser, hiddenPlace);
      await member.client.delete(`/contributions/${deletedPlace.id}`);

      expect(await readProgress(member, path)).toBe(0);
    });

    test('ignores contributions to another project', async () => {
      const { organiser, path } = await createProjectWithChallenge(server);
      const { project: otherProject } = await createProject(server, { organiser });

      await createContribution(organiser, otherProject, { type: 'place' });

      expect(await readProgress(organiser, path)).toBe(0);
    });

    test('counts only what was added between the dates', async () => {
      const period = buildPeriod(server, HOUR_MS, DAY_MS);
      const { project, member, path } = await createProjectWithChallenge(server, period);

      for (const title of ['Before', 'During', 'After']) {
        await createContribution(member, project, { type: 'place', title });
        server.clock.advanceTime(DAY_MS);
      }

      expect(await readProgress(member, path)).toBe(1);
    });

    test('sums the kilometres of the traces that started between the dates', async () => {
      const { member, challenge, path } = await createProjectWithChallenge(server, {
        metric: 'trace_km',
      });

      await createTrace(member, { distanceM: 900, startedAt: '2026-12-01T09:00:00.000Z' });
      await createTrace(member, { distanceM: 1200, startedAt: challenge.startsAt });
      await createTrace(member, {
        distanceM: 300,
        startedAt: buildPeriod(server, -HOUR_MS).startsAt,
      });

      expect(await readProgress(member, path)).toBeCloseTo(1.5);
    });

    test('of the group counts participants only', async () => {
      const { project, organiser, member, challenge } = await createProjectWithChallenge(server);
      const nonParticipant = await createMember(server, project);
      for (const author of [organiser, organiser, member, nonParticipant]) {
        await createContribution(author, project, { type: 'place' });
      }

      await joinChallenge(organiser, challenge);
      const joinedChallenge = await joinChallenge(member, challenge);

      expect(joinedChallenge).toMatchObject({
        progressValue: 1,
        participantCount: 2,
        completedCount: 1,
        groupProgressValue: 3,
      });
    });
  });
});
