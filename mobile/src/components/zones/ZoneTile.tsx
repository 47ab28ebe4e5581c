import { listZoneRings } from '@nabura/domain/zones';
import type { Zone } from '@nabura/domain/zones';
import { useMemo } from 'react';

import { OutlineTile } from '../common/OutlineTile';

export function ZoneTile({ zone, size = 64 }: { zone: Zone; size?: number }) {
  const rings = useMemo(() => listZoneRings(zone), [zone]);
  return <OutlineTile isArea lines={rings} width={size} height={size} />;
}
