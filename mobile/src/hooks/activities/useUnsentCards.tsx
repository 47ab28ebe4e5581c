import type { ReactElement } from 'react';

import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import type { PinAppearance } from '../../components/map/MapPin';
import { DeliveryStatus } from '../../components/states/DeliveryStatus';
import type { OutboxKind } from '../../store/outbox/outboxKind';
import { useOutboxItems } from '../useOutbox';

/** Returns a card for each event or challenge of the project that is still in the outbox. */
export function useUnsentCards<Input extends { projectId: string; title: string }>(
  kind: OutboxKind<Input>,
  projectId: string | undefined,
  appearance: PinAppearance,
): ReactElement[] {
  return useOutboxItems(kind)
    .filter(item => item.payload.projectId === projectId)
    .map(item => (
      <ListCard
        key={`unsent:${item.id}`}
        title={item.payload.title}
        leading={<IconTile {...appearance} />}
      >
        <DeliveryStatus item={item} />
      </ListCard>
    ));
}
