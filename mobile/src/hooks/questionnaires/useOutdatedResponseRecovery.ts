import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useAccount } from '../../context/AccountContext';
import { responseKind } from '../../store/outbox/questionnaireKinds';
import { restoreDraft } from '../../store/responseDrafts';
import { useOutboxItems } from '../useOutbox';

/**
 * Turns a response that the server finds invalid back into a draft. The form applies the same
 * schema, so the questions have changed since the response was entered.
 */
export function useOutdatedResponseRecovery(): void {
  const { t } = useTranslation('questionnaires');
  const account = useAccount();
  const { showError, showToast } = useToast();
  const outdatedItem = useOutboxItems(responseKind).find(
    item => item.lastError === 'invalid_input',
  );

  const reportRecovery = useEffectEvent(() => showToast(t('returned.toast'), 'error'));

  useEffect(() => {
    if (outdatedItem) {
      restoreDraft(account, outdatedItem).then(() => reportRecovery(), showError);
    }
  }, [account, outdatedItem, showError]);
}
