import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../styles/tokens';
import { Photo } from '../photos/Photo';

export function ThumbnailRow({ photoKeys }: { photoKeys: string[] }) {
  if (photoKeys.length === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      {photoKeys.map(photoKey => (
        <Photo key={photoKey} photoKey={photoKey} style={styles.thumbnail} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  thumbnail: { width: sizes.button, height: sizes.button, borderRadius: radii.badge },
});
