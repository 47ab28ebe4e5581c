import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

/** Photos at the screen's width. A tap opens the zoomable viewer. */
export function PhotoPager({ photoKeys, height }: { photoKeys: string[]; height: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photoKeys.map((photoKey, index) => (
          <Touchable
            key={photoKey}
            aria-label={t('photos.numbered', { number: index + 1, total: photoKeys.length })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo photoKey={photoKey} size="full" style={{ width, height }} />
          </Touchable>
        ))}
      </ScrollView>
      {photoKeys.length > 1 && (
        <View style={styles.dots}>
          {photoKeys.map((photoKey, index) => (
            <View key={photoKey} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dots: {
    position: 'absolute',
    bottom: spacing.md,
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 6,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.onMedia, opacity: 0.5 },
  currentDot: { opacity: 1 },
}));
