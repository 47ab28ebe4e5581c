import type { PathConfigMap } from '@react-navigation/native';

export type AccountRoutes = {
  Preferences: undefined;
  ContactSupport: { messageId?: string } | undefined;
  FlagForm: { subjectType: 'contribution' | 'comment' | 'person'; subjectId: string };
  ReviewForm: { contributionId: string };
  ProjectOverview: { projectId: string };
};

export const ACCOUNT_PATHS: PathConfigMap<AccountRoutes> = {};

export const accountScreens = <></>;
