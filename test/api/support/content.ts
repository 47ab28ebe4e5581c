import { readBody } from '../../factories/clients';

export function getIds(items) {
  return items.map(item => item.id);
}

/** Calls `create(index)` `count` times, one call after the other, and returns the results. */
export async function createMany(count, create) {
  const results = [];
  for (let index = 0; index < count; index += 1) {
    results.push(await create(index));
  }
  return results;
}

export function setProjectStatus(organiser, project, status) {
  return readBody(organiser.client.patch(`/projects/${project.id}`, { status }));
}

export function blockUser(account, blockedAccount) {
  return readBody(account.client.put(`/users/${blockedAccount.user.id}/block`));
}
