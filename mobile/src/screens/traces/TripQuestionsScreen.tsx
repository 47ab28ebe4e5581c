import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DiscardedTripView } from '../../components/traces/DiscardedTripView';
import { TripForm } from '../../components/traces/TripForm';
import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { measureTrip, meetsMinimums } from '../../location/tripTotals';
import type { ScreenProps } from '../../navigation/routeTypes';
import type { RecordStorage } from '../../offline/recordStorage';
import {
  findRecording,
  readRecordedPoints,
  removeRecording,
} from '../../store/traces/recordingStorage';

function readStoppedTrip(storage: RecordStorage) {
  const recording = findRecording(storage);
  const points = recording ? readRecordedPoints(storage, recording.id) : [];
  return { recording, points, totals: measureTrip(points) };
}

export function TripQuestionsScreen({ route }: ScreenProps<'TripQuestions'>) {
  const { t } = useTranslation('traces');
  const { crashReporter } = usePlatform();
  const { storage } = useAccount();
  const { stopReason } = route.params;

  // Read once: the screen still shows the trip while its stored points are being erased.
  const [{ recording, points, totals }] = useState(() => readStoppedTrip(storage));
  const isSavable = recording !== undefined && totals !== null && meetsMinimums(totals);

  useEffect(() => {
    if (!isSavable) {
      removeRecording(storage).catch(crashReporter.recordError);
    }
  }, [isSavable, storage, crashReporter]);

  const notice = stopReason !== 'user' && (
    <Banner tone="warning" title={t(`stopReasons.${stopReason}`)} />
  );

  return (
    <Screen>
      <ScreenHeader isModal title={isSavable ? t('questions.title') : undefined} />
      {isSavable ? (
        <TripForm recording={recording} points={points} totals={totals} notice={notice} />
      ) : (
        <ScrollContent>
          {notice}
          <DiscardedTripView totals={totals} />
        </ScrollContent>
      )}
    </Screen>
  );
}
