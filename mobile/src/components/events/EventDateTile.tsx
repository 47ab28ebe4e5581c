import { isEventOpen } from '@nabura/domain/events';
import type { EventSummary } from '@nabura/domain/events';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const MAX_FONT_SCALE = 1.3;

export function EventDateTile({ event }: { event: EventSummary }) {
  const { clock } = usePlatform();
  const { formatInstant } = useFormatters();
  const tone = isEventOpen(event, clock.getTimeMs()) ? 'event' : 'neutral';
  const backgroundColor = useTheme().tones[tone].background;

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AppText
        variant="badge"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.month}
      >
        {formatInstant(event.startsAt, { month: 'short' }).replace('.', '')}
      </AppText>
      <AppText variant="cardTitle" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {new Date(event.startsAt).getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    padding: spacing.xs,
    borderRadius: radii.input,
  },
  month: { marginBottom: -2, textTransform: 'uppercase' },
});
