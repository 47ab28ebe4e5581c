import { formatInviteCode } from '@nabura/domain/invites';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useRevokeInviteMutation } from '../../store/invitesApi';
import { useAsyncAction } from '../useAsyncAction';

/** Returns an action that revokes the invite with `code` after a confirmation. */
export function useRevokeInvite(code: string) {
  const { t } = useTranslation('invites');
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const [revokeInvite] = useRevokeInviteMutation();

  return useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvite(code).unwrap();
      showToast(t('revoke.done', { code: formatInviteCode(code) }));
    }
  });
}
