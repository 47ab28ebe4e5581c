import type { PropsWithChildren } from 'react';

import { Chevron, ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';
import { SurfaceCard } from './SurfaceCard';

/** A card that holds one `ListRow`, with `children` below it. */
export function ListCard({
  onPress,
  trailing,
  children,
  ...rowProps
}: PropsWithChildren<ListRowProps>) {
  return (
    <SurfaceCard onPress={onPress}>
      <ListRow {...rowProps} trailing={trailing ?? (onPress && <Chevron />)} />
      {children}
    </SurfaceCard>
  );
}
