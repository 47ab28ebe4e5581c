import type { AppThunk } from '../store';
import type { OutboxKind } from './outboxKind';

export interface CreationPayload<Input> {
  input: Input;
  /** An earlier version may have reached the server, which then ignores the repeated POST. */
  isRevision: boolean;
}

/** Creates a resource that the API can also update. */
export type CreationKind<Input> = OutboxKind<CreationPayload<Input>>;

interface MutationEndpoint<Input> {
  initiate(input: Input, options: { track: false }): AppThunk<{ unwrap(): Promise<unknown> }>;
}

/** Returns a `sendPayload` that creates the resource and, for a revision, then updates it. */
export function buildCreationSender<Input>(
  createEndpoint: MutationEndpoint<Input>,
  updateEndpoint: MutationEndpoint<Input>,
): CreationKind<Input>['sendPayload'] {
  return async ({ input, isRevision }, { dispatch }) => {
    await dispatch(createEndpoint.initiate(input, { track: false })).unwrap();
    if (isRevision) {
      await dispatch(updateEndpoint.initiate(input, { track: false })).unwrap();
    }
  };
}
