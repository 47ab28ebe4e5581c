import type { Position } from '@nabura/domain/geometry';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useNavigation } from '@react-navigation/native';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useJoinedProject } from '../../hooks/useJoinedProjects';
import { useTheme } from '../../styles/theme';
import { BaseMap } from '../map/BaseMap';
import { createPositionSource, createZoneSource } from '../map/mapSources';
import { createPinCamera, createResponseSource } from './responseSources';
import type { PinGroup } from './responseSources';

interface ResponseMapProps {
  questionnaire: Questionnaire;
  /** Must be memoized. */
  groups: PinGroup[];
  devicePosition?: Position | null;
  isInteractive?: boolean;
  bottomInset: number;
}

/** A map on which a tap on a pin opens its response. */
export function ResponseMap({
  questionnaire,
  groups,
  devicePosition = null,
  isInteractive = true,
  bottomInset,
}: ResponseMapProps) {
  const { t } = useTranslation('questionnaires');
  const theme = useTheme();
  const navigation = useNavigation();
  const { id: questionnaireId, projectId } = questionnaire;
  const zone = useJoinedProject(projectId)?.zone;

  const sources = useMemo(() => {
    function openResponse({ properties }: Feature) {
      navigation.navigate('ResponseDetail', {
        questionnaireId,
        responseId: properties?.responseId,
      });
    }

    return [
      createZoneSource(zone ? [zone] : [], theme),
      ...groups.map(group => ({
        ...createResponseSource(group, theme),
        onFeaturePress: openResponse,
      })),
    ];
  }, [zone, groups, theme, navigation, questionnaireId]);
  const positionSource = useMemo(
    () => createPositionSource(devicePosition, theme),
    [devicePosition, theme],
  );

  return (
    <BaseMap
      accessibilityLabel={t('response.mapLabel')}
      isInteractive={isInteractive}
      initialCamera={createPinCamera(
        groups.flatMap(group => group.pins),
        zone,
      )}
      sources={[...sources, positionSource]}
      attributionBottomInset={bottomInset}
    />
  );
}
