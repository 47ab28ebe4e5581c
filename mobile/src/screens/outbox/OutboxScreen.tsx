import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { Footer } from '../../components/layout/Footer';
import { ItemList } from '../../components/layout/ItemList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { OutboxItemCard } from '../../components/outbox/OutboxItemCard';
import { EmptyView } from '../../components/states/EmptyView';
import { useAccount } from '../../context/AccountContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsentItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../offline/outboxItem';

function renderOutboxItem({ item }: { item: OutboxItem }) {
  return <OutboxItemCard item={item} />;
}

export function OutboxScreen() {
  const { t } = useTranslation(['outbox', 'common']);
  const { outbox } = useAccount();
  const items = useUnsentItems();
  const attemptedItems = items.filter(item => item.attempts > 0);

  const [retryAllItems] = useAsyncAction(() =>
    Promise.all(attemptedItems.map(item => outbox.retryItem(item.id))),
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ItemList
        data={items}
        renderItem={renderOutboxItem}
        ListHeaderComponent={
          items.length > 0 ? <AppText color="textMuted">{t('introduction')}</AppText> : null
        }
        ListEmptyComponent={
          <EmptyView
            icon="checkmark-done-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {attemptedItems.length > 0 && (
        <Footer>
          <PillButton
            icon="sync-outline"
            label={t('common:actions.retryAll')}
            onPress={retryAllItems}
          />
        </Footer>
      )}
    </Screen>
  );
}
