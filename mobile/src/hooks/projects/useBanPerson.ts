import type { Person } from '@nabura/domain/users';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useSetBanMutation } from '../../store/membersApi';

/** Returns a function that bans a person after a confirmation, and resolves with whether it did. */
export function useBanPerson(projectId: string): (person: Person) => Promise<boolean> {
  const { t } = useTranslation(['projects', 'common']);
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const [setBan] = useSetBanMutation();

  return async function banPerson(person) {
    const name = person.displayName || t('common:person.unnamed');
    const isConfirmed = await askConfirmation({
      title: t('members.banTitle', { name }),
      message: t('members.banMessage'),
      confirmLabel: t('members.ban'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setBan({ projectId, userId: person.id, isBanned: true }).unwrap();
      showToast(t('members.banned', { name }));
    }
    return isConfirmed;
  };
}
