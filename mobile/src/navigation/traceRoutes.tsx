import type { PathConfigMap } from '@react-navigation/native';

export type TraceRoutes = {
  PrivacyZones: undefined;
};

export const TRACE_PATHS: PathConfigMap<TraceRoutes> = {};

export const traceScreens = <></>;

/** Runs for as long as the user is signed in. */
export function useTraceEffects(): void {}
