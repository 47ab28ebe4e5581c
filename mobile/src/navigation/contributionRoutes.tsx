import type { ContributionType, ProjectContributionQuery } from '@nabura/domain/contributions';
import type { Position } from '@nabura/domain/geometry';
import type { PathConfigMap } from '@react-navigation/native';

import { ContributionDetailScreen } from '../screens/contributions/ContributionDetailScreen';
import { ContributionFormScreen } from '../screens/contributions/ContributionFormScreen';
import { DiscussionListScreen } from '../screens/contributions/DiscussionListScreen';
import { HideContentScreen } from '../screens/contributions/HideContentScreen';
import { OwnContributionsScreen } from '../screens/contributions/OwnContributionsScreen';
import { ProjectContributionsScreen } from '../screens/contributions/ProjectContributionsScreen';
import { UnsentCommentScreen } from '../screens/contributions/UnsentCommentScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { FORM_OPTIONS, Stack } from './stack';

export type ContributionRoutes = {
  ContributionDetail: { contributionId: string };
  /** `contributionId` edits a published or unsent contribution; the others prefill a new one. */
  ContributionForm:
    | { contributionId?: string; projectId?: string; type?: ContributionType; position?: Position }
    | undefined;
  ProjectContributions: { projectId: string } & Partial<Omit<ProjectContributionQuery, 'cursor'>>;
  OwnContributions: undefined;
  DiscussionList: undefined;
  HideContent: { subjectType: 'contribution' | 'comment'; subjectId: string };
  UnsentComment: { commentId: string };
  Search: undefined;
  Outbox: undefined;
};

export const CONTRIBUTION_PATHS: PathConfigMap<ContributionRoutes> = {
  ContributionDetail: 'contribution/:contributionId',
  ProjectContributions: 'project/:projectId/contributions',
  OwnContributions: 'me/contributions',
  DiscussionList: 'me/discussions',
  Search: 'search',
  Outbox: 'unsent',
};

export const contributionScreens = (
  <>
    <Stack.Screen name="ContributionDetail" component={ContributionDetailScreen} />
    <Stack.Screen name="ProjectContributions" component={ProjectContributionsScreen} />
    <Stack.Screen name="OwnContributions" component={OwnContributionsScreen} />
    <Stack.Screen name="DiscussionList" component={DiscussionListScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Group screenOptions={FORM_OPTIONS}>
      <Stack.Screen name="ContributionForm" component={ContributionFormScreen} />
      <Stack.Screen name="HideContent" component={HideContentScreen} />
      <Stack.Screen name="UnsentComment" component={UnsentCommentScreen} />
    </Stack.Group>
  </>
);
