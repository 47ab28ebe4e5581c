import { ApiError } from '../errors';

/** The result of a POST with a client-generated id. `isNew` is false for a repeated request. */
export interface Creation<Resource> {
  resource: Resource;
  isNew: boolean;
}

/** Throws `id_conflict` unless the stored resource with the requested id is the caller's own. */
export function assertSameCreator(creatorId: string | null | undefined, userId: string): void {
  if (creatorId !== userId) {
    throw new ApiError('id_conflict', 'id is already used by another resource');
  }
}
