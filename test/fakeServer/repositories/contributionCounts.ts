import { matchFields } from '../rows';

export function countContributions(tables, projectId) {
  const rows = tables.contributions.filter(matchFields({ projectId, status: 'published' }));
  return {
    contributionCount: rows.length,
    completedCount: rows.filter(matchFields({ reviewStatus: 'completed' })).length,
  };
}
