export function countContributions(_tables, _projectId) {
  return { contributionCount: 0, completedCount: 0 };
}
