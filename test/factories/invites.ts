import { readBody } from './clients';

export function createInvite(account, project) {
  return readBody(account.client.post(`/projects/${project.id}/invites`));
}
