import { useTranslation } from 'react-i18next';

import { useSheets } from '../../components/sheets/SheetProvider';

/** Returns a function that asks before a draft or an unsent response is discarded. */
export function useConfirmDiscard(): () => Promise<boolean | null> {
  const { t } = useTranslation(['questionnaires', 'common']);
  const { askConfirmation } = useSheets();

  return () =>
    askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
}
