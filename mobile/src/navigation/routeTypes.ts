import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountRoutes';
import type { ActivityRoutes } from './activityRoutes';
import type { ContributionRoutes } from './contributionRoutes';
import type { OnboardingRoutes } from './onboardingNavigators';
import type { ProjectRoutes } from './projectRoutes';
import type { QuestionnaireRoutes } from './questionnaireRoutes';
import type { TraceRoutes } from './traceRoutes';

export type TabRoutes = {
  Feed: undefined;
  Map: undefined;
  Projects: undefined;
  Traces: undefined;
  Profile: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  ActivityRoutes &
  ContributionRoutes &
  OnboardingRoutes &
  ProjectRoutes &
  QuestionnaireRoutes &
  TraceRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** A screen with its parameters, as `navigation.navigate` takes it. */
export type RouteTarget = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
