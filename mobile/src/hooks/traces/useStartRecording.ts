import type { TraceMode } from '@nabura/domain/traces';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSheets } from '../../components/sheets/SheetProvider';
import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { SINGLETON_RECORD_ID } from '../../store/accountStorage';
import { ZONE_OFFER_COLLECTION } from '../../store/traces/privacyZoneStorage';
import { createRecording, findRecording } from '../../store/traces/recordingStorage';
import { useAsyncAction } from '../useAsyncAction';
import { useEnsureLocationPermission } from '../useLocation';
import { useCollection } from '../useStoredRecords';
import { usePrivacyZones } from './usePrivacyZones';

/** Every prompt precedes the recording, because Android reports a system dialog as background. */
export function useStartRecording(): (mode: TraceMode) => void {
  const { t } = useTranslation('traces');
  const navigation = useNavigation();
  const { random } = usePlatform();
  const { storage } = useAccount();
  const { askConfirmation } = useSheets();
  const ensureLocationPermission = useEnsureLocationPermission();
  const zones = usePrivacyZones();
  const zoneOffers = useCollection(ZONE_OFFER_COLLECTION);

  /** Resolves with whether the user wants to add a zone first, or with null when they back out. */
  async function offerZoneOnce(): Promise<boolean | null> {
    if (zones.length > 0 || zoneOffers.getRecord(SINGLETON_RECORD_ID)) {
      return false;
    }

    const isAccepted = await askConfirmation({
      title: t('start.offerTitle'),
      message: t('start.offerMessage'),
      confirmLabel: t('zones.add'),
      cancelLabel: t('start.offerSkip'),
    });
    if (isAccepted === false) {
      await zoneOffers.putRecord(SINGLETON_RECORD_ID, true);
    }
    return isAccepted;
  }

  const [startRecording] = useAsyncAction(async (mode: TraceMode) => {
    if (findRecording(storage)) {
      navigation.navigate('TripQuestions', { stopReason: 'user' });
      return;
    }
    if (!(await ensureLocationPermission())) {
      return;
    }

    const shouldAddZone = await offerZoneOnce();
    if (shouldAddZone === null) {
      return;
    }

    if (shouldAddZone) {
      navigation.navigate('PrivacyZoneForm', { recordingMode: mode });
    } else {
      navigation.navigate('Recording', await createRecording(storage, random, mode));
    }
  });
  return startRecording;
}
