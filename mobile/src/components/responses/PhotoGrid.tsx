import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';

export function PhotoGrid({ photoKeys }: { photoKeys: string[] }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  if (photoKeys.length === 0) {
    return null;
  }

  return (
    <View style={styles.grid}>
      {photoKeys.map((photoKey, index) => (
        <Touchable
          key={index}
          aria-label={t('photos.numbered', { number: index + 1, total: photoKeys.length })}
          onPress={() => setOpenIndex(index)}
          style={styles.cell}
        >
          <Photo photoKey={photoKey} style={styles.photo} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radii.input },
});
