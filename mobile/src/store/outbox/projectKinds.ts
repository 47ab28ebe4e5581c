import type { ProjectInput } from '@nabura/domain/projects';

import { projectsApi } from '../projectsApi';
import type { OutboxKind } from './outboxKind';

export const projectKind: OutboxKind<ProjectInput> = {
  name: 'project',
  category: 'project',
  getEditTarget: item => ({ name: 'CreateProject', params: { unsentProjectId: item.id } }),
  sendPayload: (input, { dispatch }) =>
    dispatch(projectsApi.endpoints.createProject.initiate(input, { track: false })).unwrap(),
};

export const PROJECT_KINDS: OutboxKind[] = [projectKind];
