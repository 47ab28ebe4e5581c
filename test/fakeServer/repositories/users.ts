import { buildMediaUrl } from '@nabura/domain/media';

import { insertUnique, matchFields } from '../rows';

function toPerson({ id, displayName, avatarKey }) {
  return { id, displayName, avatarUrl: avatarKey && buildMediaUrl(avatarKey) };
}

/** The view `people`: returns null for a former member. */
export function findPerson(tables, userId) {
  const row = tables.users.find(matchFields({ id: userId, deletionRequestedAt: null }));
  return row ? toPerson(row) : null;
}

export function createUserRepository(tables) {
  function findUser(fields) {
    const row = tables.users.find(matchFields(fields));
    if (!row) {
      return null;
    }

    const canCreateProjects =
      tables.organiserGrants.some(matchFields({ email: row.email })) ||
      tables.memberships.some(matchFields({ userId: row.id, role: 'organiser' }));
    const user = { ...row, ...toPerson(row), canCreateProjects };
    delete user.avatarKey;
    return user;
  }

  return {
    findById: async id => findUser({ id }),
    findByEmail: async email => findUser({ email }),
    findPerson: async userId => findPerson(tables, userId),

    async insert(user) {
      const defaults = {
        displayName: '',
        avatarKey: null,
        theme: 'system',
        isDiscoverable: false,
        mutedNotificationCategories: [],
        termsAcceptedAt: null,
        deletionRequestedAt: null,
      };
      insertUnique(tables.users, { ...defaults, ...user }, ['email']);
    },

    async update(id, { hasAcceptedTerms, ...fields }, updatedAt) {
      const row = Object.assign(tables.users.find(matchFields({ id })), fields);
      if (hasAcceptedTerms) {
        row.termsAcceptedAt ??= updatedAt;
      }
    },

    async insertOrganiserGrant(email) {
      insertUnique(tables.organiserGrants, { email }, ['email']);
    },
  };
}
