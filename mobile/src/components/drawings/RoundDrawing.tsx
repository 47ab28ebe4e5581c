import { View } from 'react-native';

import type { Tone } from '../../styles/palettes';
import { createStyleHook, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/Icon';
import { StreetDrawing } from './StreetDrawing';

const DRAWING_SIZE = 168;
const EMBLEM_SIZE = 64;

/** The street in a circle, with an optional emblem that says what the screen is about. */
export function RoundDrawing({ icon, tone = 'brand' }: { icon?: IconName; tone?: Tone }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].background;

  return (
    <View style={styles.drawing}>
      <View style={styles.circle}>
        <StreetDrawing crop="square" />
      </View>
      {icon && (
        <View style={[styles.emblem, { backgroundColor }]}>
          <Icon name={icon} size={28} tone={tone} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  drawing: { alignSelf: 'center', marginBottom: spacing.xs },
  circle: {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
    borderRadius: DRAWING_SIZE / 2,
    overflow: 'hidden',
  },
  emblem: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: EMBLEM_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.background,
  },
}));
