import { DAY_MS } from '@nabura/domain/time';

import { createProjectWithContribution, reviewContribution } from '../factories/contributions';
import { setProjectStatus } from './support/content';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

function sendReview(account, contribution, overrides = {}) {
  const review = { reviewStatus: 'planned', reply: 'Planned for spring.', ...overrides };
  return account.client.put(`/contributions/${contribution.id}/review`, review);
}

describeBothStores('PUT /contributions/:id/review', server => {
  test('keeps a dated history, oldest first', async () => {
    const { organiser, contribution } = await createProjectWithContribution(server);
    await reviewContribution(organiser, contribution, 'planned', 'Planned for spring.');
    server.clock.advanceTime(DAY_MS);

    const reviewed = await reviewContribution(organiser, contribution, 'completed', 'Planted.');

    expect(reviewed.reviewStatus).toBe('completed');
    expect(reviewed.reviews).toEqual([
      { reviewStatus: 'planned', reply: 'Planned for spring.', createdAt: contribution.createdAt },
      {
        reviewStatus: 'completed',
        reply: 'Planted.',
        createdAt: new Date(server.clock.getTimeMs()).toISOString(),
      },
    ]);
  });

  test('stores two concurrent copies of a reply once', async () => {
    const { organiser, contribution } = await createProjectWithContribution(server);

    const responses = await Promise.all([1, 2].map(() => sendReview(organiser, contribution)));

    expect(responses.map(response => response.body.reviews.length)).toEqual([1, 1]);
  });

  test('is allowed in a closed project', async () => {
    const { project, organiser, contribution } = await createProjectWithContribution(server);
    await setProjectStatus(organiser, project, 'closed');

    expect((await sendReview(organiser, contribution)).body.reviewStatus).toBe('planned');
  });

  test('refuses the author', async () => {
    const { member, contribution } = await createProjectWithContribution(server);

    expectError(await sendReview(member, contribution), 'forbidden');
  });

  test('refuses a place', async () => {
    const { organiser, contribution } = await createProjectWithContribution(server, {
      type: 'place',
    });

    expectInvalidField(await sendReview(organiser, contribution), 'reviewStatus');
  });

  test('refuses an empty reply', async () => {
    const { organiser, contribution } = await createProjectWithContribution(server);

    expectInvalidField(await sendReview(organiser, contribution, { reply: ' ' }), 'reply');
  });

  test('returns 404 for a deleted contribution', async () => {
    const { organiser, member, contribution } = await createProjectWithContribution(server);
    await member.client.delete(`/contributions/${contribution.id}`);

    expectError(await sendReview(organiser, contribution), 'not_found');
  });
});
