import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/IconButton';
import { PillButton } from '../../components/common/PillButton';
import { useToast } from '../../components/common/ToastProvider';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useSheets } from '../../components/sheets/SheetProvider';
import { RadiusField } from '../../components/traces/RadiusField';
import { ZoneCenterField } from '../../components/traces/ZoneCenterField';
import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { usePrivacyZoneForm } from '../../hooks/traces/usePrivacyZoneForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ZONE_LABEL_MAX_LENGTH } from '../../location/privacyZones';
import type { ScreenProps } from '../../navigation/routeTypes';
import { savePrivacyZone } from '../../store/traces/privacyZoneActions';
import { PRIVACY_ZONE_COLLECTION } from '../../store/traces/privacyZoneStorage';
import { createRecording } from '../../store/traces/recordingStorage';

export function PrivacyZoneFormScreen({ navigation, route }: ScreenProps<'PrivacyZoneForm'>) {
  const { t } = useTranslation(['traces', 'common']);
  const { zoneId, recordingMode } = route.params ?? {};
  const account = useAccount();
  const { random } = usePlatform();
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();

  const { id, offset, form } = usePrivacyZoneForm(zoneId);
  const { control, formState, handleSubmit } = form;
  const center = useController({ control, name: 'center' });
  const radius = useController({ control, name: 'radiusM' });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  const [saveZone, isSaving] = useAsyncAction(
    handleSubmit(async input => {
      await savePrivacyZone(account, { ...input, id, offset });
      allowRemoval();

      if (recordingMode) {
        navigation.replace(
          'Recording',
          await createRecording(account.storage, random, recordingMode),
        );
      } else {
        showToast(t('zones.saved'));
        navigation.goBack();
      }
    }),
  );

  const [deleteZone] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('zones.deleteTitle'),
      message: t('zones.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await account.storage.getCollection(PRIVACY_ZONE_COLLECTION).removeRecord(id);
      allowRemoval();
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <ScreenHeader
        hasOfflineBanner={false}
        isModal
        title={t(zoneId ? 'zones.editTitle' : 'zones.newTitle')}
      >
        {!!zoneId && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('zones.delete')}
            onPress={deleteZone}
          />
        )}
      </ScreenHeader>
      <FormContent
        footer={
          <PillButton
            label={t(recordingMode ? 'zones.saveAndStart' : 'common:actions.save')}
            isLoading={isSaving}
            onPress={saveZone}
          />
        }
      >
        <FormTextField
          control={control}
          name="label"
          label={t('zones.label')}
          placeholder={t('zones.labelPlaceholder')}
          characterLimit={ZONE_LABEL_MAX_LENGTH}
          returnKeyType="done"
        />
        <ZoneCenterField
          center={center.field.value ?? null}
          radiusM={radius.field.value}
          offset={offset}
          error={center.fieldState.error?.message}
          onChange={center.field.onChange}
        />
        <RadiusField value={radius.field.value} onChange={radius.field.onChange} />
        <Banner tone="neutral" icon="cut-outline" title={t('zones.earlierTripsHint')} />
      </FormContent>
    </Screen>
  );
}
