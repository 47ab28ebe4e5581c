import type { EventSummary } from '@nabura/domain/events';
import { StyleSheet, View } from 'react-native';

import { EVENT_APPEARANCE } from '../activities/activityAppearances';
import { BaseMap } from '../map/BaseMap';
import { STREET_ZOOM } from '../map/mapCameras';
import { MapPin } from '../map/MapPin';

export const EVENT_MAP_HEIGHT = 220;

export function EventMap({ event: { lat, lng, placeName } }: { event: EventSummary }) {
  const position = { lat, lng };

  return (
    <View key={`${lat},${lng}`} style={styles.frame}>
      <BaseMap
        accessibilityLabel={placeName}
        isInteractive={false}
        initialCamera={{ center: position, zoom: STREET_ZOOM - 0.5 }}
        sources={[]}
        markers={[{ id: 'event', position, content: <MapPin {...EVENT_APPEARANCE} /> }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: EVENT_MAP_HEIGHT },
});
