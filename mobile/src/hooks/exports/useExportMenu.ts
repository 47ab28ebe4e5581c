import {
  buildExportFileName,
  EXPORT_FORMATS,
  MIME_TYPE_BY_EXPORT_FORMAT,
} from '@nabura/domain/exports';
import type { ExportFormat, ExportSubject } from '@nabura/domain/exports';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/common/Icon';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useShareDownload } from '../useShareDownload';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  xlsx: 'grid-outline',
  csv: 'document-text-outline',
  geojson: 'map-outline',
  zip: 'images-outline',
};

/** Returns an action that asks for a format and then shares the export at the API's `path`. */
export function useExportMenu(
  subject: ExportSubject,
  title: string,
  path: string,
): [openExportMenu: () => void, isExporting: boolean] {
  const { t } = useTranslation('results');
  const { showMenu } = useSheets();
  const [shareDownload, isExporting] = useShareDownload();

  function shareExport(format: ExportFormat) {
    const fileName = buildExportFileName(title, subject, format);
    const mimeType = MIME_TYPE_BY_EXPORT_FORMAT[format];
    shareDownload({ fileName, mimeType }, `${path}?format=${format}`);
  }

  function openExportMenu() {
    showMenu({
      title: t(`export.titles.${subject}`),
      actions: EXPORT_FORMATS.map(format => ({
        icon: FORMAT_ICONS[format],
        label: t(`export.formats.${format}.label`),
        description: t(`export.formats.${format}.description`),
        onPress: () => shareExport(format),
      })),
    });
  }

  return [openExportMenu, isExporting];
}
