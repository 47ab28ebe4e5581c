import type { TracePoint, TripAnswer } from '@nabura/domain/traces';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { usePrivacyZones } from '../../hooks/traces/usePrivacyZones';
import { useTripAnswerForm } from '../../hooks/traces/useTripAnswerForm';
import { useTripFormatters } from '../../hooks/traces/useTripFormatters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { trimSegments } from '../../location/trimming';
import type { TripTotals } from '../../location/tripTotals';
import { removeRecording } from '../../store/traces/recordingStorage';
import type { Recording } from '../../store/traces/recordingStorage';
import { saveTrip } from '../../store/traces/tripActions';
import { Banner } from '../common/Banner';
import { PillButton } from '../common/PillButton';
import { useToast } from '../common/ToastProvider';
import { FormContent } from '../layout/FormContent';
import { DeviceOnlyBanner } from './DeviceOnlyBanner';
import { SharingCard } from './SharingCard';
import { TripAnswerFields } from './TripAnswerFields';

interface TripFormProps {
  recording: Recording;
  points: TracePoint[];
  totals: TripTotals;
  /** Says why the recording stopped. */
  notice: ReactNode;
}

export function TripForm({ recording, points, totals, notice }: TripFormProps) {
  const { t } = useTranslation('traces');
  const navigation = useNavigation();
  const account = useAccount();
  const { showToast } = useToast();
  const { formatTripTitle } = useTripFormatters();
  const zones = usePrivacyZones();
  const line = useMemo(() => trimSegments([points], zones), [points, zones]);
  const isDeviceOnly = line.shared.length === 0;

  const { control, handleSubmit } = useTripAnswerForm(recording);
  const hasAnswers = Object.values(useWatch({ control })).some(Boolean);

  const [discardRecording] = useAsyncAction(() => removeRecording(account.storage));
  const { allowRemoval } = useDiscardGuard(true, discardRecording, {
    title: t('questions.discardTitle'),
    message: t('questions.discardMessage'),
  });

  async function saveWithAnswer(tripAnswer: TripAnswer | null) {
    const trace = { id: recording.id, mode: recording.mode, segments: [points], tripAnswer };
    await saveTrip(account, { trace, totals }, formatTripTitle(trace));
    showToast(t('questions.saved'));
    allowRemoval();
    navigation.goBack();
  }
  const [submitTrip, isSaving] = useAsyncAction((isAnswered: boolean) =>
    isAnswered ? handleSubmit(saveWithAnswer)() : saveWithAnswer(null),
  );

  return (
    <FormContent
      footer={
        <PillButton
          label={t('questions.save')}
          isLoading={isSaving}
          onPress={() => submitTrip(true)}
        />
      }
    >
      {notice}
      <SharingCard line={line} totalDistanceM={totals.distanceM} mapHeight={190} />
      {isDeviceOnly && <DeviceOnlyBanner message={t('sharing.deviceOnlyMessage')} />}
      {line.hidden.length === 0 && (
        <Banner
          tone="neutral"
          icon="shield-outline"
          title={t('sharing.nothingHidden')}
          action={{ label: t('zones.add'), onPress: () => navigation.navigate('PrivacyZoneForm') }}
        />
      )}
      <TripAnswerFields control={control} isDeviceOnly={isDeviceOnly} />
      {!hasAnswers && (
        <PillButton
          variant="text"
          isCompact
          label={t('questions.skip')}
          onPress={() => submitTrip(false)}
        />
      )}
    </FormContent>
  );
}
