import type { Person } from '@nabura/domain/users';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useSetBlockMutation } from '../../store/blocksApi';
import { useAsyncAction } from '../useAsyncAction';
import { usePersonName } from '../usePersonName';

export function useBlockActions(person: Person) {
  const { t } = useTranslation('moderation');
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const name = usePersonName(person);
  const [setBlock] = useSetBlockMutation();

  const [confirmBlock] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('block.confirmTitle', { name }),
      message: t('block.confirmMessage'),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await setBlock({ userId: person.id, isBlocked: true }).unwrap();
      showToast(t('block.blocked', { name }));
    }
  });

  const [unblockPerson, isUnblocking] = useAsyncAction(async () => {
    await setBlock({ userId: person.id, isBlocked: false }).unwrap();
    showToast(t('block.unblocked', { name }));
  });

  return { confirmBlock, unblockPerson, isUnblocking };
}
