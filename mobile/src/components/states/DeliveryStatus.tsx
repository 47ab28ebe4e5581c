import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { OutboxItem } from '../../offline/outboxItem';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The state of an unsent item. For a failed one it is the retry button. */
export function DeliveryStatus({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const isSending = useIsOnline() && item.attempts === 0;
  const [retryItem] = useAsyncAction(() => outbox.retryItem(item.id));

  if (item.status === 'failed') {
    return (
      <Touchable onPress={retryItem} style={[styles.row, styles.button]}>
        <Icon isInline name="sync-outline" size={18} color="danger" />
        <AppText variant="label" color="danger" style={styles.label}>
          {t('delivery.failed')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      <Icon
        isInline
        name={isSending ? 'cloud-upload-outline' : 'time-outline'}
        size={18}
        color="textMuted"
      />
      <AppText variant="secondary" color="textMuted" style={styles.label}>
        {t(isSending ? 'delivery.sending' : 'delivery.pending')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1 },
});
