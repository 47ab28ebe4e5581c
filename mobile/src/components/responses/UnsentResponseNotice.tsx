import type { ResponseContent } from '@nabura/domain/responses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useConfirmDiscard } from '../../hooks/questionnaires/useConfirmDiscard';
import { useOpenResponseForm } from '../../hooks/questionnaires/useOpenResponseForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { OutboxItem } from '../../offline/outboxItem';
import { isResponseEditable, restoreDraft } from '../../store/responseDrafts';
import { spacing } from '../../styles/tokens';
import { PillButton } from '../common/PillButton';
import { SurfaceCard } from '../common/SurfaceCard';
import { DeliveryError } from '../states/DeliveryError';
import { DeliveryStatus } from '../states/DeliveryStatus';

interface UnsentResponseNoticeProps {
  item: OutboxItem<ResponseContent>;
  /** Called just before the item leaves the outbox to be edited or discarded. */
  onRemove?: () => void;
}

export function UnsentResponseNotice({ item, onRemove }: UnsentResponseNoticeProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmDiscard = useConfirmDiscard();
  const openResponseForm = useOpenResponseForm(item.payload.questionnaireId);

  const [editResponse] = useAsyncAction(async () => {
    onRemove?.();
    await restoreDraft(account, item);
    openResponseForm(item.id);
  });

  const [discardResponse] = useAsyncAction(async () => {
    if (await confirmDiscard()) {
      onRemove?.();
      await account.outbox.discardItem(item.id);
    }
  });

  return (
    <SurfaceCard>
      <DeliveryStatus item={item} />
      <DeliveryError item={item} />
      <View style={styles.buttons}>
        {isResponseEditable(item) && (
          <PillButton
            isCompact
            variant="secondary"
            label={t('actions.edit')}
            onPress={editResponse}
          />
        )}
        <PillButton
          isCompact
          variant="danger"
          label={t('actions.discard')}
          onPress={discardResponse}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
