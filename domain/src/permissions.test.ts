import fc from 'fast-check';

import {
  canEditProject,
  canJoinProject,
  canParticipateInProject,
  canReactInProject,
  canReadContent,
  canReadProject,
} from './permissions';
import { MEMBERSHIP_ROLES, PROJECT_STATUSES } from './projects';

const accessArbitrary = fc.record({
  status: fc.constantFrom(...PROJECT_STATUSES),
  role: fc.constantFrom(null, ...MEMBERSHIP_ROLES),
  isBanned: fc.boolean(),
});

const WRITE_PREDICATES = [canJoinProject, canReactInProject, canParticipateInProject];

test('only an organiser reads a draft project', () => {
  fc.assert(
    fc.property(accessArbitrary, access => {
      expect(canReadProject({ ...access, status: 'draft' })).toBe(access.role === 'organiser');
    }),
  );
});

test.each(WRITE_PREDICATES)('%p refuses a banned user', predicate => {
  fc.assert(
    fc.property(accessArbitrary, access => {
      expect(predicate({ ...access, isBanned: true })).toBe(false);
    }),
  );
});

test.each([...WRITE_PREDICATES, canEditProject])('%p refuses a closed project', predicate => {
  fc.assert(
    fc.property(accessArbitrary, access => {
      expect(predicate({ ...access, status: 'closed' })).toBe(false);
    }),
  );
});

test('the author cannot read deleted content', () => {
  const content = { authorId: 'author', status: 'deleted' };

  fc.assert(
    fc.property(accessArbitrary, access => {
      expect(canReadContent(content, access, 'author')).toBe(false);
    }),
  );
});

test.each([
  ['author', 'member', true],
  ['other', 'organiser', true],
  ['other', 'surveyor', false],
  ['other', 'member', false],
])('canReadContent of hidden content for user %s with role %s is %s', (userId, role, expected) => {
  const content = { authorId: 'author', status: 'hidden' };
  const access = { status: 'active', role, isBanned: false };

  expect(canReadContent(content, access, userId)).toBe(expected);
});
