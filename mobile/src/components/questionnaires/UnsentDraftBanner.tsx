import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '../../hooks/questionnaires/useConfirmDiscard';
import { useRemoveDraft } from '../../hooks/questionnaires/useResponseDraft';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ResponseDraft } from '../../store/responseDrafts';
import { Banner } from '../common/Banner';

/** For a draft that cannot be submitted. It is kept, since the questionnaire may open again. */
export function UnsentDraftBanner({ draft, message }: { draft: ResponseDraft; message?: string }) {
  const { t } = useTranslation('questionnaires');
  const confirmDiscard = useConfirmDiscard();
  const removeDraft = useRemoveDraft();

  const [discardDraft] = useAsyncAction(async () => {
    if (await confirmDiscard()) {
      await removeDraft(draft);
    }
  });

  return (
    <Banner
      tone="warning"
      icon="create-outline"
      title={t('discard.remainingDraft')}
      message={message}
      action={{ label: t('discard.action'), onPress: discardDraft }}
    />
  );
}
