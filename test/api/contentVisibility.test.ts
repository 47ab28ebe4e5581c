import { readBody } from '../factories/clients';
import {
  createComment,
  createIsolatedProject,
  hideContribution,
  readContribution,
} from '../factories/contributions';
import { uploadPhoto } from '../factories/photos';
import { createMember } from '../factories/projects';
import { blockUser, setProjectStatus } from './support/content';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

const LISTS = [
  'joinedFeed',
  'nearbyFeed',
  'map',
  'popular',
  'similar',
  'search',
  'project',
  'author',
  'discussions',
];
const RESOURCES = ['detail', 'comments', 'photo', 'thumbnail'];

describeBothStores('visibility of a contribution', server => {
  /** `reader` and `organiser` have commented on the member's report. */
  async function createFixture() {
    const fixture = await createIsolatedProject(server);
    const { project, organiser, member, center, bbox } = fixture;
    const photoKey = await uploadPhoto(member.client);
    const title = `Pothole ${photoKey.slice(0, 8)}`;
    const report = await fixture.postContribution({ type: 'report', title, photoKeys: [photoKey] });
    const reader = await createMember(server, project);
    await createComment(reader, report);
    await createComment(organiser, report);

    const requestsByName = {
      joinedFeed: ['/feed'],
      nearbyFeed: ['/feed', center],
      map: ['/map', { bbox }],
      popular: ['/contributions/popular', { bbox }],
      similar: ['/contributions/similar', { ...center, type: 'report', title }],
      search: ['/contributions/search', { q: title }],
      project: [`/projects/${project.id}/contributions`],
      author: [`/users/${member.user.id}/contributions`],
      discussions: ['/me/discussions'],
      detail: [`/contributions/${report.id}`],
      comments: [`/contributions/${report.id}/comments`],
      photo: [`/media/${photoKey}`],
      thumbnail: [`/media/${photoKey}`, { size: 'thumbnail' }],
    };

    /** Returns the names of the requests through which `account` gets the report. */
    async function listSources(account) {
      const names = [];
      for (const [name, [path, query]] of Object.entries(requestsByName)) {
        const response = await account.client.get(path, query);
        if (RESOURCES.includes(name) ? response.ok : response.text.includes(report.id)) {
          names.push(name);
        }
      }
      return names;
    }

    const sendModeration = (account, body) =>
      account.client.put(`/contributions/${report.id}/moderation`, body);

    return { ...fixture, report, reader, listSources, sendModeration };
  }

  test('a hidden report and its photo reach no resident', async () => {
    const { organiser, reader, report, listSources } = await createFixture();

    await hideContribution(organiser, report);

    expect(await listSources(reader)).toEqual([]);
  });

  test('a restored report is back everywhere', async () => {
    const { organiser, reader, report, listSources, sendModeration } = await createFixture();
    await hideContribution(organiser, report);

    await sendModeration(organiser, { status: 'published' });

    expect(await listSources(reader)).toEqual([...LISTS, ...RESOURCES]);
  });

  test('a hidden report stays open to organisers, and listed for its author', async () => {
    const { organiser, member, report, listSources } = await createFixture();

    await hideContribution(organiser, report);

    expect(await listSources(organiser)).toEqual(RESOURCES);
    expect(await listSources(member)).toEqual(['author', ...RESOURCES]);
  });

  test('the author of a hidden report gets the reason', async () => {
    const { organiser, member, report } = await createFixture();

    await hideContribution(organiser, report, 'Shows a licence plate');

    expect(await readContribution(member, report)).toMatchObject({
      status: 'hidden',
      moderationReason: 'Shows a licence plate',
    });
  });

  test('a deleted report reaches neither its author nor organisers', async () => {
    const { organiser, member, report, listSources } = await createFixture();

    await readBody(member.client.delete(`/contributions/${report.id}`));

    expect(await listSources(member)).toEqual([]);
    expect(await listSources(organiser)).toEqual([]);
  });

  test('a report in a draft project reaches organisers only', async () => {
    const { project, organiser, reader, listSources } = await createFixture();

    await setProjectStatus(organiser, project, 'draft');

    expect(await listSources(reader)).toEqual([]);
    expect(await listSources(organiser)).toEqual([...LISTS, ...RESOURCES]);
  });

  test('a report by a blocked author is in no list of the user who blocks', async () => {
    const { member, reader, listSources } = await createFixture();

    await blockUser(reader, member);

    expect(await listSources(reader)).toEqual(RESOURCES);
  });

  test('a member cannot hide a report', async () => {
    const { reader, sendModeration } = await createFixture();

    expectError(await sendModeration(reader, { status: 'hidden' }), 'forbidden');
  });

  test('the author cannot restore a hidden report', async () => {
    const { organiser, member, report, sendModeration } = await createFixture();
    await hideContribution(organiser, report);

    expectError(await sendModeration(member, { status: 'published' }), 'forbidden');
  });

  test('an organiser cannot delete a report by moderating it', async () => {
    const { organiser, sendModeration } = await createFixture();

    expectInvalidField(await sendModeration(organiser, { status: 'deleted' }), 'status');
  });
});
