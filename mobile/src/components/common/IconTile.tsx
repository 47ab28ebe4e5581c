import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = sizes.tile }: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].background;

  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
