import { MIME_TYPE_BY_EXPORT_FORMAT } from '@nabura/domain/exports';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useShareDownload } from '../../hooks/useShareDownload';
import { useTheme } from '../../styles/theme';
import { IconRow } from '../common/IconRow';

const DATA_FILE = { fileName: 'nabura-data.zip', mimeType: MIME_TYPE_BY_EXPORT_FORMAT.zip };

export function DataDownloadRow() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const [shareDownload, isDownloading] = useShareDownload();

  return (
    <IconRow
      icon="download-outline"
      title={t('download.label')}
      subtitle={t(isDownloading ? 'download.preparing' : 'download.description')}
      trailing={isDownloading && <ActivityIndicator aria-hidden color={colors.link} />}
      onPress={() => shareDownload(DATA_FILE, '/me/export?format=zip')}
    />
  );
}
