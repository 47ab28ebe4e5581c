import type { PathConfigMap } from '@react-navigation/native';

export type ActivityRoutes = {
  EventList: { projectId?: string; filter?: 'upcoming' | 'own' | 'past' } | undefined;
  AttendeeList: { eventId: string };
  ChallengeList: { projectId?: string } | undefined;
  EventDetail: { eventId: string };
  EventForm: { projectId: string; eventId?: string };
  ChallengeDetail: { challengeId: string };
  ChallengeForm: { projectId: string; challengeId?: string };
  Notifications: undefined;
};

export const ACTIVITY_PATHS: PathConfigMap<ActivityRoutes> = {};

export const activityScreens = <></>;

/** Runs for as long as the user is signed in. */
export function useActivityEffects(): void {}
