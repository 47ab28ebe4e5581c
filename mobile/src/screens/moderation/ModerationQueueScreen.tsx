import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { FlaggedItemCard } from '../../components/moderation/FlaggedItemCard';
import { HiddenItemCard } from '../../components/moderation/HiddenItemCard';
import { EmptyView } from '../../components/states/EmptyView';
import type { ScreenProps } from '../../navigation/routeTypes';
import {
  useListFlaggedItemsInfiniteQuery,
  useListHiddenItemsInfiniteQuery,
} from '../../store/moderationApi';
import { spacing } from '../../styles/tokens';

const LIST_NAMES = ['flagged', 'hidden'] as const;

// The cards have keys, so that a recycled row does not inherit the running action of another item.
function FlaggedItemList({ projectId }: { projectId: string }) {
  const { t } = useTranslation('moderation');

  return (
    <PagedList
      query={useListFlaggedItemsInfiniteQuery(projectId)}
      renderItem={({ item }) => <FlaggedItemCard key={item.id} projectId={projectId} item={item} />}
      emptyView={
        <EmptyView
          icon="checkmark-done-outline"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      }
    />
  );
}

function HiddenItemList({ projectId }: { projectId: string }) {
  const { t } = useTranslation('moderation');

  return (
    <PagedList
      query={useListHiddenItemsInfiniteQuery(projectId)}
      renderItem={({ item }) => <HiddenItemCard key={item.id} item={item} />}
      emptyView={
        <EmptyView
          icon="eye-outline"
          title={t('hidden.emptyTitle')}
          message={t('hidden.emptyMessage')}
        />
      }
    />
  );
}

export function ModerationQueueScreen({ route }: ScreenProps<'ModerationQueue'>) {
  const { projectId } = route.params;
  const { t } = useTranslation('moderation');
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('flagged');

  return (
    <Screen>
      <ScreenHeader title={t('queue.title')} />
      <View style={styles.selector}>
        <SegmentedControl
          label={t('queue.title')}
          options={LIST_NAMES.map(value => ({ value, label: t(`queue.lists.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      </View>
      {listName === 'flagged' ? (
        <FlaggedItemList projectId={projectId} />
      ) : (
        <HiddenItemList projectId={projectId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
