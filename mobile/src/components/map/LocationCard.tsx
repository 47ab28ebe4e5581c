import { MapCard } from './MapCard';
import { PinMap } from './PinMap';
import type { PinMapProps } from './PinMap';

export function LocationCard({ caption, ...mapProps }: PinMapProps & { caption?: string | null }) {
  return (
    <MapCard caption={caption}>
      <PinMap {...mapProps} />
    </MapCard>
  );
}
