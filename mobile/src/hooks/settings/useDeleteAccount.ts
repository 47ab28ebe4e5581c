import type { DeletionRequest } from '@nabura/domain/personalData';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useSession } from '../../context/SessionContext';
import { useRequestDeletionMutation } from '../../store/accountApi';
import { useAsyncAction } from '../useAsyncAction';

/** `confirmDeletion` asks once more, requests the deletion and erases the account on the device. */
export function useDeleteAccount() {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const [requestDeletion, { isLoading: isDeleting }] = useRequestDeletionMutation();

  const [confirmDeletion] = useAsyncAction(async (request: DeletionRequest) => {
    const isConfirmed = await askConfirmation({
      title: t('deletion.confirmTitle'),
      message: t(`deletion.${request.shouldDeleteContent ? 'confirmErasing' : 'confirmRetaining'}`),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }

    await requestDeletion(request).unwrap();
    await signOut({ shouldEraseData: true });
    showToast(t('deletion.done'));
  });

  return { confirmDeletion, isDeleting };
}
