import { usePlatform } from '../../context/PlatformContext';
import type { MapViewProps } from '../../platform/maps';
import { useTheme } from '../../styles/theme';

/** The platform's map in the current theme. It fills its parent. */
export function BaseMap(props: Omit<MapViewProps, 'colorScheme' | 'backgroundColor'>) {
  const { MapView } = usePlatform().maps;
  const { colorScheme, tones } = useTheme();

  return (
    <MapView colorScheme={colorScheme} backgroundColor={tones.neutral.background} {...props} />
  );
}
