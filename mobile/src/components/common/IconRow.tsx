import type { Tone } from '../../styles/palettes';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface IconRowProps extends Omit<ListRowProps, 'leading'> {
  icon: IconName;
  tone?: Tone;
}

/** A `ListRow` that starts with a small icon tile. */
export function IconRow({ icon, tone, ...rowProps }: IconRowProps) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size={40} />} {...rowProps} />;
}
