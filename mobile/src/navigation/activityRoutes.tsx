import type { PathConfigMap } from '@react-navigation/native';

import { useLiveActivities } from '../hooks/activities/useLiveActivities';
import { useLiveNotifications } from '../hooks/notifications/useLiveNotifications';
import { useNotificationPermissionSync } from '../hooks/notifications/useNotificationPermission';
import { useReminderScheduling } from '../hooks/notifications/useReminderScheduling';
import { useZoneAlerts } from '../hooks/notifications/useZoneAlerts';
import { ChallengeDetailScreen } from '../screens/challenges/ChallengeDetailScreen';
import { ChallengeFormScreen } from '../screens/challenges/ChallengeFormScreen';
import { ChallengeListScreen } from '../screens/challenges/ChallengeListScreen';
import { AttendeeListScreen } from '../screens/events/AttendeeListScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { EventFormScreen } from '../screens/events/EventFormScreen';
import { EventListScreen } from '../screens/events/EventListScreen';
import type { EventFilter } from '../screens/events/EventListScreen';
import { NotificationListScreen } from '../screens/notifications/NotificationListScreen';
import { FORM_OPTIONS, Stack } from './stack';

export type ActivityRoutes = {
  EventList: { projectId?: string; filter?: EventFilter } | undefined;
  EventDetail: { eventId: string };
  /** `eventId` edits a published or unsent event. */
  EventForm: { projectId: string; eventId?: string };
  AttendeeList: { eventId: string };
  ChallengeList: { projectId?: string } | undefined;
  ChallengeDetail: { challengeId: string };
  /** `challengeId` edits a published or unsent challenge. */
  ChallengeForm: { projectId: string; challengeId?: string };
  Notifications: undefined;
};

export const ACTIVITY_PATHS: PathConfigMap<ActivityRoutes> = {
  EventList: 'events',
  EventDetail: 'event/:eventId',
  ChallengeList: 'challenges',
  ChallengeDetail: 'challenge/:challengeId',
  Notifications: 'updates',
};

export const activityScreens = (
  <>
    <Stack.Screen name="EventList" component={EventListScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="EventForm" component={EventFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="AttendeeList" component={AttendeeListScreen} />
    <Stack.Screen name="ChallengeList" component={ChallengeListScreen} />
    <Stack.Screen name="ChallengeDetail" component={ChallengeDetailScreen} />
    <Stack.Screen name="ChallengeForm" component={ChallengeFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Notifications" component={NotificationListScreen} />
  </>
);

/** Runs for as long as the user is signed in. */
export function useActivityEffects(): void {
  useLiveActivities();
  useLiveNotifications();
  useNotificationPermissionSync();
  useReminderScheduling();
  useZoneAlerts();
}
