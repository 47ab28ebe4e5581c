import { MEMBERSHIP_ROLES, PROJECT_STATUSES } from '@nabura/domain/projects';
import type { ProjectAccess } from '@nabura/domain/projects';

const ACCESS_VALUES: ProjectAccess[] = PROJECT_STATUSES.flatMap(status =>
  [null, ...MEMBERSHIP_ROLES].flatMap(role => [
    { status, role, isBanned: false },
    { status, role, isBanned: true },
  ]),
);

/**
 * Returns an SQL condition on the column `"projectAccess"` that lists the values for which
 * `isAllowed` holds. One statement can then check and write without restating the permission.
 */
export function buildAccessCondition(isAllowed: (access: ProjectAccess) => boolean): string {
  const literals = ACCESS_VALUES.filter(isAllowed).map(access => `'${JSON.stringify(access)}'`);
  return `"projectAccess"::jsonb IN (${literals.join(', ')})`;
}
