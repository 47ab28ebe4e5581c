import { View } from 'react-native';

import type { Tone } from '../../styles/palettes';
import { createStyleHook, useTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/Icon';

const PIN_SIZE = 38;

export interface PinAppearance {
  icon: IconName;
  tone: Tone;
}

/** The `content` of a map marker. */
export function MapPin({ icon, tone }: PinAppearance) {
  const backgroundColor = useTheme().tones[tone].foreground;

  return (
    <View style={[useStyles().pin, { backgroundColor }]}>
      <Icon name={icon} size={19} color="background" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
