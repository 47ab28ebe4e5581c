import type { ContributionType, ProjectContributionQuery } from '@nabura/domain/contributions';
import type { Position } from '@nabura/domain/geometry';
import type { PathConfigMap } from '@react-navigation/native';

export type ContributionRoutes = {
  ContributionDetail: { contributionId: string };
  /** `contributionId` edits a published or unsent contribution; the others prefill a new one. */
  ContributionForm:
    | { contributionId?: string; projectId?: string; type?: ContributionType; position?: Position }
    | undefined;
  ProjectContributions: { projectId: string } & Partial<
    Pick<ProjectContributionQuery, 'sort' | 'type' | 'theme' | 'reviewStatus'>
  >;
  OwnContributions: { list: 'contributions' | 'discussions' };
  HideContent: { subjectType: 'contribution' | 'comment'; subjectId: string };
  Search: undefined;
  Outbox: undefined;
};

export const CONTRIBUTION_PATHS: PathConfigMap<ContributionRoutes> = {};

export const contributionScreens = <></>;

/** Runs for as long as the user is signed in. */
export function useContributionEffects(): void {}
