import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/common/Banner';
import { Screen } from '../../components/layout/Screen';
import { useSheets } from '../../components/sheets/SheetProvider';
import { RecordingMap } from '../../components/traces/RecordingMap';
import { RecordingPanel } from '../../components/traces/RecordingPanel';
import { useRecorder } from '../../hooks/traces/useRecorder';
import type { ScreenProps } from '../../navigation/routeTypes';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

export function RecordingScreen({ navigation, route }: ScreenProps<'Recording'>) {
  const { t } = useTranslation('traces');
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.md;
  const { askConfirmation } = useSheets();
  const isFocused = useIsFocused();
  const { state, stopReason, stopRecording } = useRecorder(route.params.id);

  usePreventRemove(stopReason === null, async () => {
    const isConfirmed = await askConfirmation({
      title: t('recording.stopTitle'),
      message: t('recording.stopMessage'),
      confirmLabel: t('recording.stop'),
      cancelLabel: t('recording.continue'),
    });
    if (isConfirmed) {
      stopRecording();
    }
  });

  // A notification can open another screen on top, and `replace` acts on the top one.
  useEffect(() => {
    if (stopReason && isFocused) {
      navigation.replace('TripQuestions', { stopReason });
    }
  }, [stopReason, isFocused, navigation]);

  return (
    <Screen>
      <RecordingMap
        earlierLine={state.earlierLine}
        recentLine={state.recentLine}
        lastPoint={state.lastPoint}
      />
      <Banner tone="warning" title={t('recording.banner')} style={[styles.banner, { top }]} />
      <RecordingPanel mode={route.params.mode} state={state} onStop={stopRecording} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ shadow }) => ({
  banner: { position: 'absolute', left: spacing.lg, right: spacing.lg, boxShadow: shadow },
}));
