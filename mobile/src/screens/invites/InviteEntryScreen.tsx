import { INVITE_CODE_LENGTH } from '@nabura/domain/invites';
import { parseLinkTarget } from '@nabura/domain/projectLinks';
import type { LinkTarget } from '@nabura/domain/projectLinks';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { PillButton } from '../../components/common/PillButton';
import { RoundDrawing } from '../../components/drawings/RoundDrawing';
import { FormTextField } from '../../components/forms/FormTextField';
import { ScannerModal } from '../../components/invites/ScannerModal';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';

type ScannerState = 'closed' | 'open' | 'denied' | 'unavailable';

export function InviteEntryScreen({ navigation, route }: ScreenProps<'InviteEntry'>) {
  const { t } = useTranslation(['invites', 'common']);
  const { camera, system } = usePlatform();
  const [scannerState, setScannerState] = useState<ScannerState>('closed');
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: route.params?.code ?? '' },
  });

  function openTarget(target: LinkTarget) {
    setScannerState('closed');
    if (target.type === 'invite') {
      navigation.replace('AcceptInvite', { code: target.code });
    } else {
      navigation.replace('ProjectDetail', { projectId: target.projectId });
    }
  }

  const [openScanner] = useAsyncAction(async () => {
    const permission = await camera.requestPermission();
    setScannerState(permission === 'granted' ? 'open' : 'denied');
  });

  const [submitCode] = useAsyncAction(
    handleSubmit(({ code }) => {
      const target = parseLinkTarget(code);
      if (target) {
        openTarget(target);
      } else {
        setError('code', { message: t('entry.codeInvalid', { length: INVITE_CODE_LENGTH }) });
      }
    }),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('entry.title')} />
      <FormContent footer={<PillButton label={t('common:actions.join')} onPress={submitCode} />}>
        <View style={styles.introduction}>
          <RoundDrawing icon="mail-open-outline" />
          <AppText color="textMuted" align="center">
            {t('entry.message')}
          </AppText>
        </View>
        <PillButton
          variant="secondary"
          icon="scan-outline"
          label={t('entry.scan')}
          onPress={openScanner}
        />
        {scannerState === 'denied' && (
          <Banner
            tone="warning"
            title={t('scanner.denied')}
            action={{ label: t('common:actions.openSettings'), onPress: system.openAppSettings }}
          />
        )}
        {scannerState === 'unavailable' && (
          <Banner tone="warning" title={t('scanner.unavailable')} />
        )}
        <FormTextField
          control={control}
          name="code"
          label={t('entry.code')}
          placeholder={t('entry.codePlaceholder')}
          icon="key-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => submitCode()}
        />
      </FormContent>
      {scannerState === 'open' && (
        <ScannerModal
          onLinkScanned={openTarget}
          onUnavailable={() => setScannerState('unavailable')}
          onClose={() => setScannerState('closed')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md },
});
