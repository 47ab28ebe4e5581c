import type { Person } from '@nabura/domain/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoSources } from '../../hooks/usePhotoSources';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photos/Photo';
import { useSheets } from '../sheets/SheetProvider';

const AVATAR_SIZE = 96;

interface AvatarFieldProps {
  person: Person;
  /** The id of a new local photo, null to remove the avatar, or undefined to keep it. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}

export function AvatarField({ person, value, onChange }: AvatarFieldProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  const { showMenu } = useSheets();
  const sources = usePhotoSources(([photoId = null]) => onChange(photoId));
  const avatarUrl = value === undefined ? person.avatarUrl : null;
  const hasPhoto = !!value || avatarUrl !== null;

  function openPhotoMenu() {
    showMenu({
      actions: [
        !sources.isCameraDenied && {
          icon: 'camera-outline',
          label: t('common:photos.take'),
          onPress: sources.openCamera,
        },
        {
          icon: 'image-outline',
          label: t('profile.choosePhoto'),
          onPress: () => sources.openPicker(1),
        },
        hasPhoto && {
          icon: 'trash-outline',
          label: t('profile.removePhoto'),
          isDestructive: true,
          onPress: () => onChange(null),
        },
      ],
    });
  }

  return (
    <>
      <Touchable disabled={sources.isAddingPhotos} onPress={openPhotoMenu} style={styles.field}>
        <View>
          {value ? (
            <Photo photoKey={value} style={styles.photo} />
          ) : (
            <Avatar person={{ ...person, avatarUrl }} size={AVATAR_SIZE} />
          )}
          <View style={styles.emblem}>
            <Icon name="camera-outline" size={18} color="onPrimary" />
          </View>
        </View>
        <AppText variant="label" color="link">
          {t(hasPhoto ? 'profile.changePhoto' : 'profile.addPhoto')}
        </AppText>
      </Touchable>
      {sources.cameraModal}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { alignItems: 'center', alignSelf: 'center', gap: spacing.sm },
  photo: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
  emblem: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
