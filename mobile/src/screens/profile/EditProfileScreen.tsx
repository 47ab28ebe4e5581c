import { userUpdateSchema } from '@nabura/domain/users';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { PillButton } from '../../components/common/PillButton';
import { useToast } from '../../components/common/ToastProvider';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import type { ScreenProps } from '../../navigation/routeTypes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { showToast } = useToast();
  const { displayName, email } = useCurrentUser();
  const saveProfile = useSaveProfile();

  const { control, handleSubmit, formState } = useForm({
    resolver: useSchemaResolver(userUpdateSchema),
    defaultValues: { displayName, avatarKey: undefined },
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  const [submitProfile, isSaving] = useAsyncAction(
    handleSubmit(async update => {
      await saveProfile(update);

      showToast(t('saved'));
      allowRemoval();
      navigation.goBack();
    }),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('edit')} />
      <FormContent
        footer={
          <PillButton
            label={t('common:actions.save')}
            isLoading={isSaving}
            onPress={submitProfile}
          />
        }
      >
        <ProfileFields control={control} />
        <Banner tone="neutral" icon="lock-closed-outline" title={email} message={t('emailHint')} />
      </FormContent>
    </Screen>
  );
}
