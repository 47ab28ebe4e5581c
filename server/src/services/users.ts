import type { User, UserUpdate } from '@nabura/domain/users';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { replacePhotos } from './photoAttachments';

export async function getUser({ repositories }: Dependencies, userId: string): Promise<User> {
  const user = await repositories.users.findById(userId);
  if (!user) {
    throw new ApiError('unauthenticated', 'The account of the bearer token no longer exists');
  }
  return user;
}

export async function updateUser(
  dependencies: Dependencies,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  await dependencies.runTransaction(async transaction => {
    await transaction.users.update(userId, update, getTimestamp(dependencies.clock));

    if (update.avatarKey !== undefined) {
      const photoKeys = update.avatarKey === null ? [] : [update.avatarKey];
      await replacePhotos(transaction, userId, { type: 'avatar', id: userId }, photoKeys);
    }
  });

  return getUser(dependencies, userId);
}
