import { canReadProject } from '@nabura/domain/permissions';

import { matchFields } from '../rows';
import { hasBlocked } from './blocks';
import { findProjectAccess } from './projects';
import { findPerson } from './users';

export function getAuthorFields(tables, row) {
  const author = findPerson(tables, row.authorId);
  return { author, authorId: author?.id ?? null };
}

export function toSummary(tables, row, userId) {
  const { id, projectId, type, theme, title, lat, lng, photoKeys } = row;
  const likes = tables.likes.filter(matchFields({ contributionId: id }));
  const comments = tables.comments.filter(matchFields({ contributionId: id, status: 'published' }));

  return {
    ...{ id, projectId, type, theme, title, lat, lng, photoKeys },
    ...getAuthorFields(tables, row),
    likeCount: likes.length,
    isLiked: likes.some(matchFields({ userId })),
    commentCount: comments.length,
    status: row.status,
    reviewStatus: row.reviewStatus,
    createdAt: row.createdAt,
  };
}

export function findContribution(tables, id, userId) {
  const row = tables.contributions.find(matchFields({ id }));
  if (!row) {
    return null;
  }

  return {
    ...toSummary(tables, row, userId),
    description: row.description,
    address: row.address,
    projectTitle: tables.projects.find(matchFields({ id: row.projectId })).title,
    projectAccess: findProjectAccess(tables, row.projectId, userId),
    moderationReason: row.moderationReason,
    reviews: tables.reviews
      .filter(matchFields({ contributionId: id }))
      .map(({ reviewStatus, reply, createdAt }) => ({ reviewStatus, reply, createdAt })),
    updatedAt: row.updatedAt,
  };
}

/** Returns the summaries of the matching rows, without blocked authors and unreadable projects. */
export function listSummaries(tables, userId, isMatch, statuses = ['published']) {
  return tables.contributions
    .filter(row => statuses.includes(row.status) && isMatch(row))
    .filter(row => canReadProject(findProjectAccess(tables, row.projectId, userId)))
    .filter(row => !hasBlocked(tables, userId, row.authorId))
    .map(row => toSummary(tables, row, userId));
}

export function getRankCursor({ likeCount, createdAt, id }) {
  return { likeCount, time: createdAt, id };
}
