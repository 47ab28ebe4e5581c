import type { PathConfigMap } from '@react-navigation/native';

import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { Stack } from './stack';

export type ProjectRoutes = {
  ProjectDetail: { projectId: string };
  ProjectTools: { projectId: string };
  /** `unsentProjectId` edits a project that is still in the outbox. */
  CreateProject: { unsentProjectId?: string } | undefined;
  CreateProjectZone: { unsentProjectId?: string } | undefined;
  EditProject: { projectId: string };
  EditProjectZone: { projectId: string };
  MemberList: { projectId: string };
  BanList: { projectId: string };
  ProjectLink: { projectId: string };
  Invite: { projectId: string };
  InviteList: { projectId: string };
  InviteEntry: undefined;
  AcceptInvite: { code: string };
  NearbyPeople: undefined;
  PersonProfile: { userId: string };
};

export const PROJECT_PATHS: PathConfigMap<ProjectRoutes> = {
  ProjectDetail: 'project/:projectId',
};

export const projectScreens = (
  <>
    <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
  </>
);
