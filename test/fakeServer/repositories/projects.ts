import { NEARBY_RADIUS_M } from '@nabura/domain/geometry';
import { canReadProject } from '@nabura/domain/permissions';
import { measureZoneDistanceM } from '@nabura/domain/zones';

import { getCreationCursor } from '../../../server/src/pagination';
import { insertUnique, matchFields, normalizeSearchText, selectPage } from '../rows';
import { countContributions } from './contributionCounts';
import { findPerson } from './users';

export function findProjectAccess(tables, projectId, userId) {
  const project = tables.projects.find(matchFields({ id: projectId }));
  if (!project) {
    return null;
  }
  return {
    status: project.status,
    role: tables.memberships.find(matchFields({ projectId, userId }))?.role ?? null,
    isBanned: tables.bans.some(matchFields({ projectId, userId })),
  };
}

export function createProjectRepository(tables) {
  function listProjects(userId) {
    return tables.projects.map(row => ({
      ...row,
      ...findProjectAccess(tables, row.id, userId),
      ...countContributions(tables, row.id),
      createdBy: findPerson(tables, row.createdBy)?.id ?? null,
      isZoneSimplified: false,
      memberCount: tables.memberships.filter(matchFields({ projectId: row.id })).length,
    }));
  }

  return {
    findAccess: async (projectId, userId) => findProjectAccess(tables, projectId, userId),
    listAccess: async (ids, userId) => listProjects(userId).filter(row => ids.includes(row.id)),
    findById: async (id, userId) => listProjects(userId).find(matchFields({ id })) ?? null,

    findPublic: async id =>
      tables.projects.find(row => row.id === id && row.status !== 'draft') ?? null,

    async search(userId, { position, searchText, excludeJoined, cursor }) {
      const rows = listProjects(userId)
        .filter(row => row.status !== 'draft' && !(excludeJoined && row.role))
        .map(row => ({
          ...row,
          distanceM: position ? Math.round(measureZoneDistanceM(position, row.zone)) : 0,
        }))
        .filter(row =>
          searchText
            ? normalizeSearchText(row.title).includes(normalizeSearchText(searchText))
            : row.distanceM <= NEARBY_RADIUS_M,
        );
      return selectPage(
        rows,
        row => ({ distanceM: -row.distanceM, ...getCreationCursor(row) }),
        cursor && { ...cursor, distanceM: -cursor.distanceM },
      );
    },

    async listJoined(userId, cursor) {
      const rows = listProjects(userId).filter(row => row.role && canReadProject(row));
      return selectPage(rows, getCreationCursor, cursor);
    },

    insert: async (input, createdBy, createdAt) =>
      insertUnique(tables.projects, { ...input, createdBy, createdAt, zoneVersion: 1 }),

    async update(id, update) {
      const row = Object.assign(tables.projects.find(matchFields({ id })), update);
      row.zoneVersion += update.zone ? 1 : 0;
    },

    lock: async () => {},
  };
}
