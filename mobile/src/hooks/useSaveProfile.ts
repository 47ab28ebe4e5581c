import type { UserUpdate } from '@nabura/domain/users';

import { useAccount } from '../context/AccountContext';
import { useUpdateMeMutation } from '../store/meApi';

/** Returns a function that saves the profile. Its `avatarKey` is the id of a local photo. */
export function useSaveProfile(): (update: UserUpdate) => Promise<void> {
  const { apiClient } = useAccount();
  const [updateMe] = useUpdateMeMutation();

  return async function saveProfile(update) {
    const avatarKey = update.avatarKey && (await apiClient.uploadPhoto(update.avatarKey));
    await updateMe({ ...update, avatarKey }).unwrap();
  };
}
