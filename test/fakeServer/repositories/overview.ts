import { IDEA_THEMES, isReviewableType } from '@nabura/domain/contributions';

import { matchFields } from '../rows';

export function createOverviewRepository(tables) {
  return {
    async findCounts(projectId, weekStartTimes) {
      const isCounted = matchFields({ projectId, status: 'published' });
      const contributions = tables.contributions.filter(isCounted);
      const comments = tables.comments.filter(isCounted);

      const countInWeek = (rows, startsAt) =>
        rows.filter(row => weekStartTimes.findLast(time => time <= row.createdAt) === startsAt)
          .length;
      const countIdeas = theme =>
        contributions.filter(row => row.type === 'idea' && (row.theme ?? 'other') === theme).length;

      return {
        awaitingReplyCount: contributions.filter(
          row => isReviewableType(row.type) && row.reviewStatus === 'open',
        ).length,
        ideaCountsByTheme: Object.fromEntries(IDEA_THEMES.map(theme => [theme, countIdeas(theme)])),
        weeks: weekStartTimes.map(startsAt => ({
          startsAt,
          contributionCount: countInWeek(contributions, startsAt),
          commentCount: countInWeek(comments, startsAt),
        })),
      };
    },
  };
}
