import { FLAGGED_ITEM_MAX_NOTE_COUNT } from '@nabura/domain/flags';

import { deleteRows, insertUnique, matchFields, selectPage } from '../rows';
import { findProjectAccess } from './projects';
import { findPerson } from './users';

/** The view `moderation_subjects`, as `{ row, subject }`. */
function listSubjects(tables) {
  function toEntry(targetType, row, contribution, text) {
    const subject = {
      targetType,
      targetId: row.id,
      contributionId: contribution?.id ?? null,
      contributionTitle: contribution?.title ?? null,
      text,
      author: findPerson(tables, row.authorId),
    };
    return contribution?.status === 'deleted' ? [] : [{ row, subject }];
  }

  return [
    ...tables.contributions.flatMap(row => toEntry('contribution', row, row, row.description)),
    ...tables.comments.flatMap(row => {
      const contribution = tables.contributions.find(matchFields({ id: row.contributionId }));
      return toEntry('comment', row, contribution, row.body);
    }),
    ...tables.memberships.flatMap(({ projectId, userId }) => {
      const row = { id: userId, authorId: userId, projectId, status: 'published' };
      return toEntry('person', row, null, null);
    }),
  ];
}

const matchTarget = ({ targetType, targetId }) => matchFields({ targetType, targetId });

export function createFlagRepository(tables) {
  const listByStatus = (projectId, status) =>
    listSubjects(tables).filter(({ row }) => row.projectId === projectId && row.status === status);
  const listByTarget = target =>
    listSubjects(tables).filter(({ subject }) => matchTarget(target)(subject));
  const findAuthorRole = row => findProjectAccess(tables, row.projectId, row.authorId).role;

  function listFlaggedItems(projectId) {
    const openFlags = tables.openFlags
      .filter(matchFields({ projectId }))
      .flatMap(({ flagId }) => tables.flags.filter(matchFields({ id: flagId })));

    const items = listByStatus(projectId, 'published').map(({ row, subject }) => {
      const flags = openFlags.filter(matchTarget(subject));
      const notes = flags.map(flag => flag.note).filter(Boolean);
      return {
        ...subject,
        authorRole: findAuthorRole(row),
        reporterCount: new Set(flags.map(flag => flag.reporterId)).size,
        reasons: [...new Set(flags.map(flag => flag.reason))].sort(),
        notes: notes.reverse().slice(0, FLAGGED_ITEM_MAX_NOTE_COUNT),
        flaggedAt: flags[0]?.createdAt,
      };
    });
    return items.filter(item => item.reporterCount > 0);
  }

  return {
    findById: async id => tables.flags.find(matchFields({ id })) ?? null,

    async findSubject(target) {
      const [entry] = listByTarget(target);
      return entry ? { ...entry.subject, projectId: entry.row.projectId } : null;
    },

    async listQueue(projectId, cursor) {
      const items = listFlaggedItems(projectId);
      return selectPage(
        items,
        item => ({ time: item.flaggedAt, id: item.targetId }),
        cursor,
        'ascending',
      );
    },

    countQueue: async projectId => listFlaggedItems(projectId).length,

    async listHidden(projectId, cursor) {
      const items = listByStatus(projectId, 'hidden').map(({ row, subject }) => ({
        ...subject,
        moderationReason: row.moderationReason,
        createdAt: row.createdAt,
      }));
      return selectPage(items, item => ({ time: item.createdAt, id: item.targetId }), cursor);
    },

    async insert(flag) {
      if (!insertUnique(tables.flags, flag)) {
        return false;
      }

      listByTarget(flag)
        .filter(({ row }) => flag.targetType !== 'person' || findAuthorRole(row) !== 'organiser')
        .forEach(({ row }) => tables.openFlags.push({ projectId: row.projectId, flagId: flag.id }));
      return true;
    },

    async resolve(projectId, target) {
      for (const flag of tables.flags.filter(matchTarget(target))) {
        deleteRows(tables.openFlags, matchFields({ projectId, flagId: flag.id }));
      }
    },
  };
}
