import { projectsApi } from '../projectsApi';
import type { NewProject } from '../projectsApi';
import { buildCreationSender } from './creation';
import type { CreationKind } from './creation';
import type { OutboxKind } from './outboxKind';

const { createProject, updateProject } = projectsApi.endpoints;

export const projectKind: CreationKind<NewProject> = {
  name: 'project',
  category: 'project',
  getEditTarget: item => ({ name: 'CreateProject', params: { unsentProjectId: item.id } }),
  sendPayload: buildCreationSender<NewProject>(createProject, updateProject),
};

export const PROJECT_KINDS: OutboxKind[] = [projectKind];
