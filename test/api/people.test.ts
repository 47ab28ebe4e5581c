import { randomUUID } from 'node:crypto';

import { readAllPages } from '../factories/clients';
import { buildZone, createMember, createProject } from '../factories/projects';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('people', server => {
  let lastLongitude = 0;

  /** Creates a project, far from those of other tests, with one discoverable member. */
  async function createNeighbourhood() {
    lastLongitude += 1;
    const position = { lat: 45, lng: lastLongitude };
    const { project, organiser } = await createProject(server, { zone: buildZone(position) });
    const neighbour = await createMember(server, project, { isDiscoverable: true });
    return { position, project, organiser, neighbour, visitor: await createResident(server) };
  }

  function listNearbyPeople(account, position) {
    return readAllPages(account.client, '/users/nearby', position);
  }

  describe('GET /users/nearby', () => {
    test('lists only the name and avatar of discoverable members', async () => {
      const { position, neighbour, visitor } = await createNeighbourhood();

      expect(await listNearbyPeople(visitor, position)).toEqual([
        { id: neighbour.user.id, displayName: 'Robin Visser', avatarUrl: null },
      ]);
    });

    test('omits the members of a project beyond 5 km', async () => {
      const { position, visitor } = await createNeighbourhood();

      expect(await listNearbyPeople(visitor, { ...position, lat: 45.06 })).toEqual([]);
    });

    test('omits the members of a draft', async () => {
      const { position, project, organiser, visitor } = await createNeighbourhood();

      await organiser.client.patch(`/projects/${project.id}`, { status: 'draft' });

      expect(await listNearbyPeople(visitor, position)).toEqual([]);
    });

    test('omits the caller', async () => {
      const { position, neighbour } = await createNeighbourhood();

      expect(await listNearbyPeople(neighbour, position)).toEqual([]);
    });

    test.each([
      ['visitor', 'neighbour'],
      ['neighbour', 'visitor'],
    ])('omits the neighbour when the %s blocks the %s', async (blocker, blocked) => {
      const { position, ...accounts } = await createNeighbourhood();

      await accounts[blocker].client.put(`/users/${accounts[blocked].user.id}/block`);

      expect(await listNearbyPeople(accounts.visitor, position)).toEqual([]);
    });

    test('sorts by name across pages, ignoring case and accents', async () => {
      const { position, project, visitor } = await createNeighbourhood();
      const names = ['anna', ...Array(20).fill('Émile'), 'Fien'];
      await Promise.all(
        names.map(displayName =>
          createMember(server, project, { displayName, isDiscoverable: true }),
        ),
      );

      const people = await listNearbyPeople(visitor, position);

      expect(people.map(person => person.displayName)).toEqual([...names, 'Robin Visser']);
    });

    test('lists nobody without a position', async () => {
      const { visitor } = await createNeighbourhood();

      expect(await listNearbyPeople(visitor, {})).toEqual([]);
    });

    test('refuses an invalid latitude', async () => {
      const { client } = await createResident(server);

      expectInvalidField(await client.get('/users/nearby', { lat: 91, lng: 5 }), 'lat');
    });
  });

  describe('GET /users/:id', () => {
    test('returns the public profile and whether the caller blocked it', async () => {
      const { neighbour, visitor } = await createNeighbourhood();
      await visitor.client.put(`/users/${neighbour.user.id}/block`);

      const response = await visitor.client.get(`/users/${neighbour.user.id}`);

      expect(response.body).toEqual({
        id: neighbour.user.id,
        displayName: 'Robin Visser',
        avatarUrl: null,
        isBlocked: true,
      });
    });

    test('returns 404 for an unknown user', async () => {
      const { client } = await createResident(server);

      expectError(await client.get(`/users/${randomUUID()}`), 'not_found');
    });
  });
});
