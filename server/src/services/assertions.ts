import {
  canEditProject,
  canModerateProject,
  canParticipateInProject,
  canReactInProject,
  canReadProject,
} from '@nabura/domain/permissions';
import type { ProjectAccess } from '@nabura/domain/projects';

import { ApiError } from '../errors';

/** Throws `not_found`, which also answers for what exists but the caller may not see. */
export function assertFound(condition: unknown, resourceName: string): asserts condition {
  if (!condition) {
    throw new ApiError('not_found', `${resourceName} not found`);
  }
}

export function assertAllowed(condition: unknown, message: string): asserts condition {
  if (!condition) {
    throw new ApiError('forbidden', message);
  }
}

export function assertCanReadProject(access: ProjectAccess | null): asserts access {
  assertFound(access && canReadProject(access), 'Project');
}

export function assertCanReactInProject(access: ProjectAccess | null): asserts access {
  assertCanReadProject(access);
  if (!canReactInProject(access)) {
    throw access.isBanned
      ? new ApiError('user_banned', 'The caller is banned from this project')
      : createProjectClosedError();
  }
}

export function assertCanParticipateInProject(access: ProjectAccess | null): asserts access {
  assertCanReactInProject(access);
  if (!canParticipateInProject(access)) {
    throw new ApiError('membership_required', 'The caller must be a member of this project');
  }
}

export function assertCanModerateProject(access: ProjectAccess | null): asserts access {
  assertCanReadProject(access);
  assertAllowed(canModerateProject(access), 'The caller must be an organiser of this project');
}

export function assertCanEditProject(access: ProjectAccess | null): asserts access {
  assertCanModerateProject(access);
  if (!canEditProject(access)) {
    throw createProjectClosedError();
  }
}

function createProjectClosedError(): ApiError {
  return new ApiError('project_closed', 'The project is closed');
}
