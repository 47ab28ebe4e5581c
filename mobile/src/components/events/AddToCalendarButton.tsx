import { useTranslation } from 'react-i18next';

import { useShareDownload } from '../../hooks/useShareDownload';
import { createStyleHook } from '../../styles/theme';
import { PillButton } from '../common/PillButton';

const CALENDAR_FILE = { fileName: 'nabura.ics', mimeType: 'text/calendar' };

export function AddToCalendarButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const [shareDownload, isDownloading] = useShareDownload();

  return (
    <PillButton
      variant="text"
      icon="calendar-outline"
      label={t('addToCalendar')}
      isCompact
      isLoading={isDownloading}
      onPress={() => shareDownload(CALENDAR_FILE, `/events/${eventId}/calendar`)}
      style={styles.button}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: { borderWidth: 1, borderColor: colors.border },
}));
