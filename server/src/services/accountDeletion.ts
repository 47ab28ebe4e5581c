import type { CodeVerification } from '@nabura/domain/auth';
import type { DeletionRequest } from '@nabura/domain/personalData';
import { DAY_MS } from '@nabura/domain/time';
import type { User } from '@nabura/domain/users';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { redeemCode } from './oneTimeCodes';
import { deleteOrphanedPhotos } from './photoCleanUp';
import { getUser } from './users';

export const ERASURE_JOB_NAME = 'erase-accounts';

/** Much longer than an access token lasts, so clock differences between servers do not matter. */
const REVOCATION_LIFETIME_MS = DAY_MS;

export async function requestDeletion(
  dependencies: Dependencies,
  userId: string,
  request: DeletionRequest,
): Promise<User> {
  const { clock, revokedUserIds, runTransaction } = dependencies;
  const user = await getUser(dependencies, userId);
  const deletionRequestedAt = getTimestamp(clock);

  await runTransaction(async ({ comments, contributions, erasure, jobs, sessions }) => {
    await contributions.lockUserContent(userId);
    await erasure.markAccount(userId, request, deletionRequestedAt);
    if (request.shouldDeleteContent) {
      await contributions.deleteByAuthor(userId, deletionRequestedAt);
      await comments.deleteByAuthor(userId, deletionRequestedAt);
    }
    await sessions.revokeAccount(userId, getTimestamp(clock, REVOCATION_LIFETIME_MS));
    await jobs.enqueue(ERASURE_JOB_NAME);
  });
  revokedUserIds.add(userId);

  return { ...user, deletionRequestedAt };
}

/** Succeeds with a correct code even when the address has no account. */
export async function requestDeletionWithCode(
  dependencies: Dependencies,
  verification: CodeVerification,
  request: DeletionRequest,
): Promise<void> {
  await redeemCode(dependencies, 'deletion', verification);

  const user = await dependencies.repositories.users.findByEmail(verification.email);
  if (user) {
    await requestDeletion(dependencies, user.id, request);
  }
}

/** Erases every marked account and returns how many there were. */
export async function eraseAccounts(dependencies: Dependencies): Promise<number> {
  const accounts = await dependencies.repositories.erasure.listMarkedAccounts();

  for (const { userId, shouldDeleteContent } of accounts) {
    await dependencies.runTransaction(async ({ contributions, erasure, photos }) => {
      await contributions.lockUserContent(userId);
      await erasure.closeProjectsOfLastOrganiser(userId);
      if (shouldDeleteContent) {
        await erasure.deleteComments(userId);
        await photos.detach('contribution', await erasure.deleteContributions(userId));
      }
      await photos.detach('response', await erasure.deleteResponses(userId));
      await photos.detach('avatar', [userId]);
      await erasure.deleteAccount(userId);
    });
  }
  await deleteOrphanedPhotos(dependencies);

  return accounts.length;
}
