import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Confirmation } from '../components/sheets/ConfirmationSheet';
import { useSheets } from '../components/sheets/SheetProvider';

/**
 * Asks before a screen with unsaved input closes, by any means. Call the returned `allowRemoval`
 * before leaving after a save.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
  wording?: Pick<Confirmation, 'title' | 'message'>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isRemovalAllowed.current) {
      const isConfirmed = await askConfirmation({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('discardChanges.keepEditing'),
        isDestructive: true,
        ...wording,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  function allowRemoval() {
    isRemovalAllowed.current = true;
  }

  return { allowRemoval };
}
