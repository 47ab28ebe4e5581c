import type { ModerationTarget } from '@nabura/domain/moderation';
import type { PathConfigMap } from '@react-navigation/native';

import { FlagFormScreen } from '../screens/moderation/FlagFormScreen';
import { ModerationQueueScreen } from '../screens/moderation/ModerationQueueScreen';
import { ProjectOverviewScreen } from '../screens/moderation/ProjectOverviewScreen';
import { ReviewFormScreen } from '../screens/moderation/ReviewFormScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BlockedPeopleScreen } from '../screens/settings/BlockedPeopleScreen';
import { ContactSupportScreen } from '../screens/settings/ContactSupportScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LicenseDetailScreen } from '../screens/settings/LicenseDetailScreen';
import { LicenseListScreen } from '../screens/settings/LicenseListScreen';
import { NotificationPreferencesScreen } from '../screens/settings/NotificationPreferencesScreen';
import { PreferencesScreen } from '../screens/settings/PreferencesScreen';
import { FORM_OPTIONS, Stack } from './stack';

export type AccountRoutes = {
  Preferences: undefined;
  EditProfile: undefined;
  NotificationPreferences: undefined;
  BlockedPeople: undefined;
  /** `messageId` edits a message that is still in the outbox. */
  ContactSupport: { messageId?: string } | undefined;
  DeleteAccount: undefined;
  About: undefined;
  LicenseList: undefined;
  LicenseDetail: { packageName: string };
  /** `flagId` edits a flag that is still in the outbox. */
  FlagForm: { subjectType: ModerationTarget['targetType']; subjectId: string; flagId?: string };
  ReviewForm: { contributionId: string };
  ProjectOverview: { projectId: string };
  ModerationQueue: { projectId: string };
};

export const ACCOUNT_PATHS: PathConfigMap<AccountRoutes> = {
  Preferences: 'settings',
  ProjectOverview: 'project/:projectId/overview',
  ModerationQueue: 'project/:projectId/moderation',
};

export const accountScreens = (
  <>
    <Stack.Screen name="Preferences" component={PreferencesScreen} />
    <Stack.Screen name="NotificationPreferences" component={NotificationPreferencesScreen} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="LicenseList" component={LicenseListScreen} />
    <Stack.Screen name="LicenseDetail" component={LicenseDetailScreen} />
    <Stack.Screen name="ProjectOverview" component={ProjectOverviewScreen} />
    <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
    <Stack.Group screenOptions={FORM_OPTIONS}>
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ContactSupport" component={ContactSupportScreen} />
      <Stack.Screen name="FlagForm" component={FlagFormScreen} />
      <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
    </Stack.Group>
  </>
);
