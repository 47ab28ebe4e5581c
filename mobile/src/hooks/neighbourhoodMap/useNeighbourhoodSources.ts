import type { ContributionType } from '@nabura/domain/contributions';
import { positionSchema } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';
import type { MapContent } from '@nabura/domain/map';
import { useNavigation } from '@react-navigation/native';
import type { Feature } from 'geojson';
import { useMemo } from 'react';

import { createPositionSource, createZoneSource } from '../../components/map/mapSources';
import {
  createPinSources,
  createServerClusterSource,
} from '../../components/neighbourhoodMap/pinSources';
import type { MapSource } from '../../platform/maps';
import { useTheme } from '../../styles/theme';
import { useUnsentContributions } from '../contributions/useUnsentContributions';
import { usePosition } from '../useLocation';

interface SourceOptions {
  type: ContributionType | null;
  areZonesVisible: boolean;
  onClusterPress: (position: Position) => void;
}

/** Each source is memoised by itself, because a new object is serialised for the native map. */
export function useNeighbourhoodSources(
  { pins, clusters, zones }: MapContent,
  { type, areZonesVisible, onClusterPress }: SourceOptions,
): MapSource[] {
  const theme = useTheme();
  const navigation = useNavigation();
  const position = usePosition();
  const unsentContributions = useUnsentContributions();

  const zoneSource = useMemo(
    () => createZoneSource(areZonesVisible ? zones.map(({ zone }) => zone) : [], theme),
    [zones, areZonesVisible, theme],
  );
  const positionSource = useMemo(() => createPositionSource(position, theme), [position, theme]);

  const clusterSource = useMemo(
    () => ({
      ...createServerClusterSource(clusters, theme),
      onFeaturePress: (feature: Feature) =>
        onClusterPress(positionSchema.parse(feature.properties)),
    }),
    [clusters, theme, onClusterPress],
  );

  const pinSources = useMemo(() => {
    function openContribution(feature: Feature) {
      const contributionId = String(feature.properties?.contributionId);
      navigation.navigate('ContributionDetail', { contributionId });
    }

    const unsentPins = unsentContributions.filter(pin => type === null || pin.type === type);
    const sources = createPinSources(pins, unsentPins, theme);
    return sources.map(source => ({ ...source, onFeaturePress: openContribution }));
  }, [pins, unsentContributions, type, theme, navigation]);

  return [zoneSource, clusterSource, ...pinSources, positionSource];
}
