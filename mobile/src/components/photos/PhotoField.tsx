import { MAX_PHOTO_COUNT } from '@nabura/domain/media';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { usePhotoSources } from '../../hooks/usePhotoSources';
import { createStyleHook } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { useToast } from '../common/ToastProvider';
import { Touchable } from '../common/Touchable';
import { Field } from '../forms/Field';
import { Photo } from './Photo';
import { PhotoSourceButton } from './PhotoSourceButton';

interface PhotoFieldProps {
  /** Keys from the server and ids of photos on the device, in display order. */
  photoKeys: string[];
  onChange: (photoKeys: string[]) => void;
  maxCount?: number;
  error?: string;
}

export function PhotoField({
  photoKeys,
  onChange,
  maxCount = MAX_PHOTO_COUNT,
  error,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox } = useAccount();
  const { showError } = useToast();
  const sources = usePhotoSources(photoIds => onChange([...photoKeys, ...photoIds]));
  const remainingCount = maxCount - photoKeys.length;
  const buttonState = { isInvalid: !!error, isLoading: sources.isAddingPhotos };

  function removePhoto(photoKey: string) {
    onChange(photoKeys.filter(key => key !== photoKey));
    outbox.releasePhotos([photoKey]).catch(showError);
  }

  return (
    <Field
      label={t('photos.label')}
      annotation={t('countOfTotal', { value: photoKeys.length, total: maxCount })}
      hint={sources.isCameraDenied ? t('photos.cameraDenied') : undefined}
      error={error}
    >
      {photoKeys.length > 0 && (
        <View style={styles.row}>
          {photoKeys.map((photoKey, index) => (
            <View key={photoKey}>
              <Photo photoKey={photoKey} style={styles.thumbnail} />
              <Touchable
                aria-label={t('photos.remove', { number: index + 1 })}
                disabled={sources.isAddingPhotos}
                onPress={() => removePhoto(photoKey)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon name="close" size={16} color="onMedia" />
                </View>
              </Touchable>
            </View>
          ))}
        </View>
      )}
      {remainingCount > 0 && (
        <View style={styles.row}>
          {!sources.isCameraDenied && (
            <PhotoSourceButton
              icon="camera-outline"
              label={t('photos.take')}
              onPress={sources.openCamera}
              {...buttonState}
            />
          )}
          <PhotoSourceButton
            icon="image-outline"
            label={t('photos.choose')}
            onPress={() => sources.openPicker(remainingCount)}
            {...buttonState}
          />
        </View>
      )}
      {sources.cameraModal}
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: 83, height: 83, borderRadius: radii.input },
  removeButton: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.mediaScrim },
}));
