import { extractPosition } from '@nabura/domain/geometry';
import type { Page, PageQuery } from '@nabura/domain/pagination';
import type {
  Project,
  ProjectInput,
  ProjectListQuery,
  ProjectUpdate,
} from '@nabura/domain/projects';
import { z } from 'zod';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, getCreationCursor, timeCursorSchema } from '../pagination';
import {
  assertAllowed,
  assertCanEditProject,
  assertCanModerateProject,
  assertCanReadProject,
} from './assertions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';
import { getUser } from './users';

const distanceCursorSchema = timeCursorSchema.extend({ distanceM: z.int32().min(0) });

export async function getProject(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
): Promise<Project> {
  const project = await repositories.projects.findById(projectId, userId);
  assertCanReadProject(project);
  return project;
}

export async function searchProjects(
  { repositories }: Dependencies,
  userId: string,
  query: ProjectListQuery,
): Promise<Page<Project>> {
  const rows = await repositories.projects.search(userId, {
    position: extractPosition(query),
    searchText: query.q,
    excludeJoined: query.excludeJoined,
    cursor: decodeCursor(distanceCursorSchema, query.cursor),
  });

  const page = createPage(rows, row => ({ ...getCreationCursor(row), distanceM: row.distanceM }));
  return { ...page, items: page.items.map(({ distanceM: _distanceM, ...project }) => project) };
}

export async function listJoinedProjects(
  { repositories }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Project>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  return createPage(await repositories.projects.listJoined(userId, cursor), getCreationCursor);
}

export async function createProject(
  dependencies: Dependencies,
  userId: string,
  input: ProjectInput,
): Promise<Creation<Project>> {
  const { clock, repositories, runTransaction } = dependencies;
  const user = await getUser(dependencies, userId);
  assertAllowed(user.canCreateProjects, 'The caller must be an organiser to create a project');

  const now = getTimestamp(clock);
  const isNew = await runTransaction(async transaction => {
    const isInserted = await transaction.projects.insert(input, userId, now);
    if (isInserted) {
      await transaction.memberships.insert({
        projectId: input.id,
        userId,
        role: 'organiser',
        joinedAt: now,
      });
    }
    return isInserted;
  });

  const project = await repositories.projects.findById(input.id, userId);
  assertSameCreator(project?.createdBy, userId);
  assertCanReadProject(project);
  return { resource: project, isNew };
}

export async function updateProject(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
  update: ProjectUpdate,
): Promise<Project> {
  const { realtime, repositories } = dependencies;
  const access = await repositories.projects.findAccess(projectId, userId);
  assertCanModerateProject(access);

  // The status of a closed project stays editable, so that it can be reopened.
  if (Object.keys(update).some(field => field !== 'status')) {
    assertCanEditProject(access);
  }

  await repositories.projects.update(projectId, update);
  if (update.status === 'draft') {
    realtime.publish({ type: 'access.changed', projectId });
  }

  return getProject(dependencies, userId, projectId);
}
