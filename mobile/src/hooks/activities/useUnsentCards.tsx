import type { ReactElement } from 'react';

import { OutboxItemCard } from '../../components/outbox/OutboxItemCard';
import type { CreationKind } from '../../store/outbox/creation';
import { useOutboxItems } from '../useOutbox';

/** Returns a card for each event or challenge of the project that is still in the outbox. */
export function useUnsentCards<Input extends { projectId: string }>(
  kind: CreationKind<Input>,
  projectId: string | undefined,
): ReactElement[] {
  return useOutboxItems(kind)
    .filter(item => item.payload.input.projectId === projectId)
    .map(item => <OutboxItemCard key={`unsent:${item.id}`} item={item} />);
}
