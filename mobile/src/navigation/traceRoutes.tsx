import type { TraceMode } from '@nabura/domain/traces';
import type { PathConfigMap } from '@react-navigation/native';

import { useRecordingRecovery } from '../hooks/traces/useRecordingRecovery';
import { useUploadTrimming } from '../hooks/traces/useUploadTrimming';
import { PatternsScreen } from '../screens/traces/PatternsScreen';
import { PrivacyZoneFormScreen } from '../screens/traces/PrivacyZoneFormScreen';
import { PrivacyZoneListScreen } from '../screens/traces/PrivacyZoneListScreen';
import { RecordingScreen } from '../screens/traces/RecordingScreen';
import { TraceDetailScreen } from '../screens/traces/TraceDetailScreen';
import { TripQuestionsScreen } from '../screens/traces/TripQuestionsScreen';
import type { StopReason } from '../store/traces/recorderConnection';
import type { Recording } from '../store/traces/recordingStorage';
import { FORM_OPTIONS, Stack } from './stack';

export type TraceRoutes = {
  Recording: Recording;
  TripQuestions: { stopReason: StopReason };
  TraceDetail: { traceId: string };
  Patterns: { projectId?: string } | undefined;
  PrivacyZones: undefined;
  /** With `recordingMode`, saving the zone starts a recording. */
  PrivacyZoneForm: { zoneId?: string; recordingMode?: TraceMode } | undefined;
};

export const TRACE_PATHS: PathConfigMap<TraceRoutes> = {
  TraceDetail: 'trace/:traceId',
  Patterns: 'patterns',
  PrivacyZones: 'privacy-zones',
};

const RECORDING_OPTIONS = { ...FORM_OPTIONS, gestureEnabled: false };

export const traceScreens = (
  <>
    <Stack.Screen name="Recording" component={RecordingScreen} options={RECORDING_OPTIONS} />
    <Stack.Screen name="TripQuestions" component={TripQuestionsScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="TraceDetail" component={TraceDetailScreen} />
    <Stack.Screen name="Patterns" component={PatternsScreen} />
    <Stack.Screen name="PrivacyZones" component={PrivacyZoneListScreen} />
    <Stack.Screen name="PrivacyZoneForm" component={PrivacyZoneFormScreen} options={FORM_OPTIONS} />
  </>
);

/** Runs for as long as the user is signed in. */
export function useTraceEffects(): void {
  useRecordingRecovery();
  useUploadTrimming();
}
