import { OVERVIEW_TOP_IDEA_COUNT, OVERVIEW_WEEK_COUNT } from '@nabura/domain/overview';
import type { ProjectOverview } from '@nabura/domain/overview';
import { DAY_MS } from '@nabura/domain/time';

import type { Dependencies } from '../dependencies';
import { assertCanModerateProject, assertFound } from './assertions';

const WEEK_MS = 7 * DAY_MS;
const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);

/** Returns Monday 00:00 UTC of the week of `timeMs` and of the weeks before it, oldest first. */
function listWeekStartTimes(timeMs: number): string[] {
  const currentWeekStartMs = timeMs - ((timeMs - FIRST_MONDAY_MS) % WEEK_MS);
  return Array.from({ length: OVERVIEW_WEEK_COUNT }, (_value, index) =>
    new Date(currentWeekStartMs - index * WEEK_MS).toISOString(),
  ).reverse();
}

export async function getProjectOverview(
  { clock, repositories }: Dependencies,
  userId: string,
  projectId: string,
): Promise<ProjectOverview> {
  const project = await repositories.projects.findById(projectId, userId);
  assertCanModerateProject(project);

  const ideaQuery = { sort: 'likes', type: 'idea' } as const;
  const [counts, awaitingModerationCount, ideas] = await Promise.all([
    repositories.overview.findCounts(projectId, listWeekStartTimes(clock.getTimeMs())),
    repositories.flags.countQueue(projectId),
    repositories.contributionLists.listByProject(projectId, userId, ideaQuery, null),
  ]);
  assertFound(counts, 'Project');

  return {
    memberCount: project.memberCount,
    contributionCount: project.contributionCount,
    completedCount: project.completedCount,
    awaitingModerationCount,
    ...counts,
    topIdeas: ideas.slice(0, OVERVIEW_TOP_IDEA_COUNT),
  };
}
