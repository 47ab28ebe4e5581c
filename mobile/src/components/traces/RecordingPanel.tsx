import type { TraceMode } from '@nabura/domain/traces';
import { useTranslation } from 'react-i18next';

import { useCurrentTimeMs } from '../../hooks/traces/useCurrentTimeMs';
import { useLocationState } from '../../hooks/useLocation';
import { getSignalState } from '../../location/signalState';
import type { RecorderState } from '../../store/traces/recorder';
import { PillButton } from '../common/PillButton';
import { MapPanel } from './MapPanel';
import { SignalStatus } from './SignalStatus';
import { TripFigures } from './TripFigures';

interface RecordingPanelProps {
  mode: TraceMode;
  state: RecorderState;
  onStop: () => void;
}

export function RecordingPanel({ mode, state, onStop }: RecordingPanelProps) {
  const { t } = useTranslation('traces');
  const { distanceM, firstPoint, lastSample } = state;
  const nowMs = useCurrentTimeMs();
  const signal = getSignalState(useLocationState(), lastSample, nowMs);
  const elapsedMs = firstPoint ? Math.max(0, nowMs - Date.parse(firstPoint.t)) : 0;

  return (
    <MapPanel footer={<PillButton icon="stop" label={t('recording.stop')} onPress={onStop} />}>
      <SignalStatus signal={signal} mode={mode} />
      <TripFigures isLarge distanceM={distanceM} durationMs={elapsedMs} />
    </MapPanel>
  );
}
