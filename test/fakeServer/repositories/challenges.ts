import { canReadProject } from '@nabura/domain/permissions';

import { deleteRows, insertUnique, matchFields, selectPage } from '../rows';
import { getProjectFields } from './events';
import { findProjectAccess } from './projects';

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function measureProgress(tables, challenge, userId) {
  const isInPeriod = time => time >= challenge.startsAt && time <= challenge.endsAt;
  if (challenge.metric === 'trace_km') {
    const traces = tables.traces.filter(row => row.userId === userId && isInPeriod(row.startedAt));
    return sumValues(traces.map(row => row.distanceM)) / 1000;
  }

  return tables.contributions
    .filter(matchFields({ authorId: userId, projectId: challenge.projectId, status: 'published' }))
    .filter(row => isInPeriod(row.createdAt))
    .filter(row => challenge.metric === 'contributions' || row.type === 'place').length;
}

function listParticipantIds(tables, { id, projectId }) {
  return tables.challengeParticipations
    .filter(matchFields({ challengeId: id }))
    .map(row => row.userId)
    .filter(userId => tables.memberships.some(matchFields({ projectId, userId })));
}

export function toChallengeSummary(tables, row, userId) {
  const { id, projectId, title, metric, target, startsAt, endsAt, createdAt } = row;
  return {
    ...{ id, projectId, title, metric, target, startsAt, endsAt, createdAt },
    type: 'challenge',
    isParticipating: listParticipantIds(tables, row).includes(userId),
    progressValue: measureProgress(tables, row, userId),
  };
}

export function createChallengeRepository(tables) {
  const listAll = userId => tables.challenges.map(row => toChallengeSummary(tables, row, userId));

  async function listPage(userId, cursor, fields) {
    const rows = listAll(userId)
      .filter(matchFields(fields))
      .filter(row => canReadProject(findProjectAccess(tables, row.projectId, userId)));
    return selectPage(rows, row => ({ time: row.endsAt, id: row.id }), cursor);
  }

  return {
    async findById(id, userId) {
      const row = tables.challenges.find(matchFields({ id }));
      if (!row) {
        return null;
      }

      const values = listParticipantIds(tables, row).map(participantId =>
        measureProgress(tables, row, participantId),
      );
      return {
        ...toChallengeSummary(tables, row, userId),
        ...getProjectFields(tables, row, userId),
        participantCount: values.length,
        completedCount: values.filter(value => value >= row.target).length,
        groupProgressValue: sumValues(values),
      };
    },

    listSummaries: async (ids, userId) => listAll(userId).filter(row => ids.includes(row.id)),
    listByProject: (userId, projectId, cursor) => listPage(userId, cursor, { projectId }),
    listByParticipant: (userId, cursor) => listPage(userId, cursor, { isParticipating: true }),

    insert: async (input, createdBy, createdAt) =>
      insertUnique(tables.challenges, { ...input, createdBy, createdAt }),

    async update({ id, title, metric, target, startsAt, endsAt }) {
      const row = tables.challenges.find(matchFields({ id }));
      Object.assign(row, { title, metric, target, startsAt, endsAt });
    },

    delete: async id => void deleteRows(tables.challenges, matchFields({ id })),
    lock: async () => {},

    async insertParticipation(challengeId, userId, joinedAt) {
      const row = { challengeId, userId, joinedAt };
      insertUnique(tables.challengeParticipations, row, ['challengeId', 'userId']);
    },

    async deleteParticipation(challengeId, userId) {
      deleteRows(tables.challengeParticipations, matchFields({ challengeId, userId }));
    },
  };
}
