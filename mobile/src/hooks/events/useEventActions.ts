import type { ProjectEvent } from '@nabura/domain/events';
import { hasEnded } from '@nabura/domain/periods';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/sheets/MenuSheet';
import { useSheets } from '../../components/sheets/SheetProvider';
import { usePlatform } from '../../context/PlatformContext';
import { useUpdateEventMutation } from '../../store/eventsApi';
import { useAsyncAction } from '../useAsyncAction';
import { canEditProject } from '@nabura/domain/permissions';

/** Returns the entries of the event's menu, which only organisers have. */
export function useEventActions(event: ProjectEvent): MenuAction[] {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const { askConfirmation } = useSheets();
  const [updateEvent] = useUpdateEventMutation();
  const { id, projectId } = event;

  const [reinstateEvent] = useAsyncAction(() => updateEvent({ id, isCancelled: false }).unwrap());

  const [cancelEvent] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateEvent({ id, isCancelled: true }).unwrap();
    }
  });

  const editAction: MenuAction = {
    icon: 'create-outline',
    label: t('form.editTitle'),
    onPress: () => navigation.navigate('EventForm', { projectId, eventId: id }),
  };
  const statusAction: MenuAction = event.isCancelled
    ? { icon: 'arrow-undo-outline', label: t('reinstate'), onPress: reinstateEvent }
    : {
        icon: 'close-circle-outline',
        label: t('cancel.action'),
        isDestructive: true,
        onPress: cancelEvent,
      };

  if (!canEditProject(event.projectAccess)) {
    return [];
  }
  return hasEnded(event, clock.getTimeMs()) ? [editAction] : [editAction, statusAction];
}
