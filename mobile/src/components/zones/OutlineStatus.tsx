import {
  ZONE_MAX_EXTENT_KM,
  ZONE_MAX_VERTEX_COUNT,
  ZONE_MIN_AREA_M2,
} from '@nabura/domain/zoneRules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { OutlineEditor } from '../../hooks/zones/useOutlineEditor';
import { spacing, typography } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FieldError } from '../forms/FieldError';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** Room for the longest hint, so that the map does not move between two taps. */
const RESERVED_LINE_COUNTS = { normalText: 3, largeText: 4 };
const MAX_FONT_SCALE = 2;

interface OutlineStatusProps {
  editor: OutlineEditor;
  areCornersHidden: boolean;
}

function selectHint({ editor, areCornersHidden }: OutlineStatusProps) {
  if (editor.selectedPath) {
    return 'selected';
  }
  if (!editor.zone) {
    return 'start';
  }
  return areCornersHidden ? 'zoomIn' : 'adjust';
}

/** What is wrong with the outline, or else what the user can do next. */
export function OutlineStatus(props: OutlineStatusProps) {
  const { t } = useTranslation('projects');
  const { formatNumber } = useFormatters();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lineCount = RESERVED_LINE_COUNTS[useIsLargeText() ? 'largeText' : 'normalText'];
  const minHeight = lineCount * typography.secondary.lineHeight * fontScale + 2 * spacing.xs;
  const { violation, selectedPath } = props.editor;

  const limits = {
    vertexLimit: formatNumber(ZONE_MAX_VERTEX_COUNT),
    extentLimit: ZONE_MAX_EXTENT_KM,
    areaLimit: ZONE_MIN_AREA_M2,
  };

  return (
    <View style={[styles.status, { minHeight }]}>
      {violation && !selectedPath ? (
        <FieldError message={t(`zone.violations.${violation.rule}`, limits)} />
      ) : (
        <AppText variant="secondary" color="textMuted" align="center">
          {t(`zone.hints.${selectHint(props)}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
