import type { VisibleStatus } from '@nabura/domain/contributions';
import { canReactToContent, canReadContent } from '@nabura/domain/permissions';

import type { ContributionAccess } from '../repositories/contributionSql';
import { assertAllowed, assertCanReactInProject, assertFound } from './assertions';

export function assertCanReadContribution<Row extends ContributionAccess>(
  contribution: Row | null,
  userId: string,
): asserts contribution is Row & { status: VisibleStatus } {
  assertFound(
    contribution && canReadContent(contribution, contribution.projectAccess, userId),
    'Contribution',
  );
}

export function assertCanReactToContribution(
  contribution: ContributionAccess | null,
  userId: string,
): asserts contribution {
  assertCanReadContribution(contribution, userId);
  assertCanReactInProject(contribution.projectAccess);
  assertAllowed(
    canReactToContent(contribution, contribution.projectAccess),
    'A hidden contribution accepts no likes or comments',
  );
}
