import { useNavigation } from '@react-navigation/native';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import type { TripDetail } from '../../hooks/traces/useTripDetail';
import { useTripFormatters } from '../../hooks/traces/useTripFormatters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatGpx } from '../../location/gpx';
import { deleteTrip } from '../../store/traces/tripActions';
import { MenuButton } from '../common/MenuButton';
import { useToast } from '../common/ToastProvider';
import { useSheets } from '../sheets/SheetProvider';

export function TripMenuButton({ trip }: { trip: TripDetail }) {
  const { t } = useTranslation(['traces', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const { sharing } = usePlatform();
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const { formatTripTitle } = useTripFormatters();
  const { id, segments, totals, tripAnswer } = trip;

  const [exportGpx] = useAsyncAction(() => {
    const fileName = `nabura-${lightFormat(totals.startedAt, 'yyyy-MM-dd')}.gpx`;
    const gpx = formatGpx({ name: formatTripTitle(trip), description: tripAnswer?.note, segments });
    return sharing.shareTextFile({ fileName, mimeType: 'application/gpx+xml' }, gpx);
  });

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await deleteTrip(account, id);
      showToast(t('detail.deleted'));
    }
  });

  return (
    <MenuButton
      actions={[
        segments.length > 0 && {
          icon: 'download-outline',
          label: t('detail.exportGpx'),
          description: t('detail.exportHint'),
          onPress: exportGpx,
        },
        {
          icon: 'trash-outline',
          label: t('detail.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
