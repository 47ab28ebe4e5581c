import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { TripDrawing } from './TripDrawing';

interface TripExplanationCardProps {
  title: string;
  message: string;
  isDeviceOnly?: boolean;
}

/** Stands where there is no trace to draw, and says why. */
export function TripExplanationCard({
  title,
  message,
  isDeviceOnly = false,
}: TripExplanationCardProps) {
  return (
    <SurfaceCard isFlush>
      <TripDrawing isDeviceOnly={isDeviceOnly} />
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {message}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
