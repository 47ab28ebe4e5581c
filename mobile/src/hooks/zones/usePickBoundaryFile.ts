import { BOUNDARY_FILE_MAX_MEGABYTES, parseBoundaryFile } from '@nabura/domain/boundaryFiles';
import type { BoundaryArea } from '@nabura/domain/boundaryFiles';
import { useTranslation } from 'react-i18next';

import { useSheets } from '../../components/sheets/SheetProvider';
import { usePlatform } from '../../context/PlatformContext';
import type { PickedDocument } from '../../platform/documents';

const MEGABYTE = 1024 * 1024;

async function readBoundaryFile(document: PickedDocument) {
  if (document.byteCount > BOUNDARY_FILE_MAX_MEGABYTES * MEGABYTE) {
    return { error: 'fileTooLarge' } as const;
  }

  // Reading fails for bytes that are not UTF-8, and such a file is not GeoJSON either.
  return parseBoundaryFile(await document.readText().catch(() => ''));
}

/**
 * Returns a function that lets the user pick a GeoJSON file and resolves with its areas. It
 * explains an unusable file and offers another try, and resolves with no areas on cancellation.
 */
export function usePickBoundaryFile(): () => Promise<BoundaryArea[]> {
  const { t } = useTranslation('projects');
  const { documentPicker } = usePlatform();
  const { askConfirmation } = useSheets();

  return async function pickBoundaryFile(): Promise<BoundaryArea[]> {
    const document = await documentPicker.pickDocument();
    if (!document) {
      return [];
    }

    const result = await readBoundaryFile(document);
    if ('areas' in result) {
      return result.areas;
    }

    const shouldRetry = await askConfirmation({
      title: t('import.failedTitle'),
      message: t(`import.errors.${result.error}`, {
        ...result,
        file: document.fileName,
        limit: BOUNDARY_FILE_MAX_MEGABYTES,
      }),
      confirmLabel: t('import.chooseAnother'),
    });
    return shouldRetry ? pickBoundaryFile() : [];
  };
}
