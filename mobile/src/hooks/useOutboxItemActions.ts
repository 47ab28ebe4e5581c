import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../components/sheets/MenuSheet';
import { useSheets } from '../components/sheets/SheetProvider';
import type { OutboxItem } from '../offline/outboxItem';
import { getOutboxKind } from '../store/outbox/kindRegistry';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardItem } from './useOutbox';

/** Returns a function that lists the menu actions of an unsent item: edit and discard. */
export function useOutboxItemActions(): (item: OutboxItem) => MenuAction[] {
  const { t } = useTranslation(['outbox', 'common']);
  const navigation = useNavigation();
  const discardItem = useDiscardItem();
  const { askConfirmation } = useSheets();

  const [confirmDiscard] = useAsyncAction(async (item: OutboxItem) => {
    const isConfirmed = await askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardItem(item.id);
    }
  });

  return function listItemActions(item) {
    const editTarget = getOutboxKind(item).getEditTarget?.(item);
    const discardAction: MenuAction = {
      icon: 'trash-outline',
      label: t('common:actions.discard'),
      isDestructive: true,
      onPress: () => confirmDiscard(item),
    };
    if (!editTarget) {
      return [discardAction];
    }

    const editAction: MenuAction = {
      icon: 'create-outline',
      label: t('common:actions.edit'),
      onPress: () =>
        navigation.dispatch(CommonActions.navigate(editTarget.name, editTarget.params)),
    };
    return [editAction, discardAction];
  };
}
