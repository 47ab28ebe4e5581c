import { randomUUID } from 'node:crypto';

import {
  createContribution,
  createProjectWithContribution,
  hideContribution,
  reviewContribution,
} from '../factories/contributions';
import { expectError } from './support/errors';
import { downloadExport, readCsvRows, readFeatures } from './support/exports';
import { describeBothStores } from './support/servers';

describeBothStores('GET /projects/:id/contributions/export', server => {
  async function createFixture() {
    const fixture = await createProjectWithContribution(server, { type: 'idea' });
    return { ...fixture, path: `/projects/${fixture.project.id}/contributions` };
  }

  test('holds the review status and the latest official reply', async () => {
    const fixture = await createFixture();
    const { organiser, contribution } = fixture;
    await reviewContribution(organiser, contribution, 'under_review', 'We are looking into it.');
    await reviewContribution(organiser, contribution, 'planned', 'Planned for autumn.');

    expect(await readCsvRows(fixture)).toMatchObject([
      { id: contribution.id, reviewStatus: 'planned', reply: 'Planned for autumn.' },
    ]);
  });

  test("holds the author's name but no e-mail address", async () => {
    const fixture = await createFixture();

    const csv = String(await downloadExport(fixture, 'csv'));

    expect(csv).toContain(fixture.member.user.displayName);
    expect(csv).not.toContain('@');
  });

  test('leaves out hidden and deleted contributions', async () => {
    const fixture = await createFixture();
    const { project, organiser, member, contribution } = fixture;
    await hideContribution(organiser, await createContribution(member, project));
    await member.client.delete(`/contributions/${(await createContribution(member, project)).id}`);

    expect(await readFeatures(fixture)).toMatchObject([
      {
        geometry: { coordinates: [contribution.lng, contribution.lat] },
        properties: { id: contribution.id },
      },
    ]);
  });

  test('works in a closed project', async () => {
    const fixture = await createFixture();
    await fixture.organiser.client.patch(`/projects/${fixture.project.id}`, { status: 'closed' });

    expect(await readCsvRows(fixture)).toHaveLength(1);
  });

  test('refuses a member', async () => {
    const { member, path } = await createFixture();

    expectError(await member.client.get(`${path}/export`), 'forbidden');
  });

  test('returns 404 for an unknown project', async () => {
    const { organiser } = await createFixture();

    expectError(
      await organiser.client.get(`/projects/${randomUUID()}/contributions/export`),
      'not_found',
    );
  });
});
