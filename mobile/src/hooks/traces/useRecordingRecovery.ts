import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { findRecording, removeRecordedPoints } from '../../store/traces/recordingStorage';

/** Opens the Trip questions when the app ended during a recording or before its trip was saved. */
export function useRecordingRecovery(): void {
  const navigation = useNavigation();
  const { crashReporter } = usePlatform();
  const { storage } = useAccount();

  const recoverRecording = useEffectEvent(() => {
    if (findRecording(storage)) {
      navigation.navigate('TripQuestions', { stopReason: 'leftApp' });
    } else {
      removeRecordedPoints(storage).catch(crashReporter.recordError);
    }
  });

  useEffect(() => {
    recoverRecording();
  }, []);
}
