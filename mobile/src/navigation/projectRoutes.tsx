import type { PathConfigMap } from '@react-navigation/native';

import { AcceptInviteScreen } from '../screens/invites/AcceptInviteScreen';
import { InviteEntryScreen } from '../screens/invites/InviteEntryScreen';
import { InviteListScreen } from '../screens/invites/InviteListScreen';
import { InviteScreen } from '../screens/invites/InviteScreen';
import { ProjectLinkScreen } from '../screens/invites/ProjectLinkScreen';
import { NearbyPeopleScreen } from '../screens/people/NearbyPeopleScreen';
import { PersonProfileScreen } from '../screens/people/PersonProfileScreen';
import { CreateProjectScreen } from '../screens/projects/CreateProjectScreen';
import { CreateProjectZoneScreen } from '../screens/projects/CreateProjectZoneScreen';
import { EditProjectScreen } from '../screens/projects/EditProjectScreen';
import { EditProjectZoneScreen } from '../screens/projects/EditProjectZoneScreen';
import { MemberListScreen } from '../screens/projects/MemberListScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectToolsScreen } from '../screens/projects/ProjectToolsScreen';
import { FORM_OPTIONS, Stack } from './stack';

export type ProjectRoutes = {
  ProjectDetail: { projectId: string };
  ProjectTools: { projectId: string };
  /** `unsentProjectId` edits a project that is still in the outbox. */
  CreateProject: { unsentProjectId?: string } | undefined;
  CreateProjectZone: { unsentProjectId?: string } | undefined;
  EditProject: { projectId: string };
  EditProjectZone: { projectId: string };
  MemberList: { projectId: string };
  ProjectLink: { projectId: string };
  Invite: { projectId: string };
  InviteList: { projectId: string };
  InviteEntry: { code?: string } | undefined;
  AcceptInvite: { code: string };
  NearbyPeople: undefined;
  PersonProfile: { userId: string };
};

export const PROJECT_PATHS: PathConfigMap<ProjectRoutes> = {
  ProjectDetail: 'project/:projectId',
  ProjectTools: 'project/:projectId/manage',
  CreateProject: 'projects/new',
  CreateProjectZone: 'projects/new/zone',
  EditProject: 'project/:projectId/edit',
  EditProjectZone: 'project/:projectId/zone',
  MemberList: 'project/:projectId/members',
  ProjectLink: 'project/:projectId/link',
  Invite: 'project/:projectId/invite',
  InviteList: 'project/:projectId/invites',
  InviteEntry: 'invite',
  AcceptInvite: 'invite/:code',
  NearbyPeople: 'people',
  PersonProfile: 'person/:userId',
};

/** From iOS 26 a swipe anywhere goes back by default, which competes with dragging a corner. */
const ZONE_EDITOR_OPTIONS = { fullScreenGestureEnabled: false };

export const projectScreens = (
  <>
    <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
    <Stack.Screen name="ProjectTools" component={ProjectToolsScreen} />
    <Stack.Screen name="CreateProject" component={CreateProjectScreen} options={FORM_OPTIONS} />
    <Stack.Screen
      name="CreateProjectZone"
      component={CreateProjectZoneScreen}
      options={ZONE_EDITOR_OPTIONS}
    />
    <Stack.Screen name="EditProject" component={EditProjectScreen} options={FORM_OPTIONS} />
    <Stack.Screen
      name="EditProjectZone"
      component={EditProjectZoneScreen}
      options={{ ...FORM_OPTIONS, ...ZONE_EDITOR_OPTIONS }}
    />
    <Stack.Screen name="MemberList" component={MemberListScreen} />
    <Stack.Screen name="ProjectLink" component={ProjectLinkScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="InviteList" component={InviteListScreen} />
    <Stack.Screen name="InviteEntry" component={InviteEntryScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
    <Stack.Screen name="NearbyPeople" component={NearbyPeopleScreen} />
    <Stack.Screen name="PersonProfile" component={PersonProfileScreen} />
  </>
);
