import { DISPLAY_NAME_MAX_LENGTH } from '@nabura/domain/users';
import type { UserUpdate } from '@nabura/domain/users';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { FormTextField } from '../forms/FormTextField';
import { AvatarField } from './AvatarField';

/** The avatar and name of a form whose values go to `useSaveProfile`. */
export function ProfileFields({ control }: { control: Control<UserUpdate> }) {
  const { t } = useTranslation('onboarding');
  const { crashReporter } = usePlatform();
  const { photoLibrary } = useAccount();
  const user = useCurrentUser();
  const displayName = useWatch({ control, name: 'displayName' }) ?? '';
  const { value: photoId, onChange } = useController({ control, name: 'avatarKey' }).field;

  // The local file is needed only while it is the form's value.
  useEffect(
    () => () => {
      if (photoId) {
        photoLibrary.deletePhoto(photoId).catch(crashReporter.recordError);
      }
    },
    [photoId, photoLibrary, crashReporter],
  );

  return (
    <>
      <AvatarField
        person={{ ...user, displayName: displayName.trim() }}
        value={photoId}
        onChange={onChange}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        placeholder={t('profile.namePlaceholder')}
        characterLimit={DISPLAY_NAME_MAX_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </>
  );
}
