import type { FlaggedItem } from '@nabura/domain/flags';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import { joinFacts } from '../../i18n/formatters';
import { useResolveFlagsMutation } from '../../store/moderationApi';
import { useAsyncAction } from '../useAsyncAction';
import { usePersonName } from '../usePersonName';

export function useFlagResolution(projectId: string, item: FlaggedItem) {
  const { targetType, targetId, author, reasons } = item;
  const { t } = useTranslation('moderation');
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const name = usePersonName(author);
  const [resolveFlags] = useResolveFlagsMutation();

  const [dismissFlags, isDismissing] = useAsyncAction(async () => {
    await resolveFlags({ projectId, targetType, targetId, action: 'dismiss' }).unwrap();
    showToast(t('queue.dismissed'));
  });

  const [confirmBan] = useAsyncAction(async () => {
    const message = t('queue.banMessage');
    const isConfirmed = await askConfirmation({
      title: t('queue.banTitle', { name }),
      message: targetType === 'person' ? message : `${message} ${t('queue.banHidesContent')}`,
      confirmLabel: t('queue.ban'),
      isDestructive: true,
    });

    if (isConfirmed) {
      const reason = joinFacts(
        ...reasons.map(flagReason => flagReason !== 'other' && t(`flag.reasons.${flagReason}`)),
      );
      await resolveFlags({ projectId, targetType, targetId, action: 'ban', reason }).unwrap();
      showToast(t('queue.banned', { name }));
    }
  });

  return { dismissFlags, isDismissing, confirmBan };
}
